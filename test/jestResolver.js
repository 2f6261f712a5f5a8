const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

// Metro prefers a package's `react-native` field to `main`. Without it, Jest loads two copies of Reanimated.
function preferReactNativeField(manifest) {
    const entryPoint = manifest['react-native'];
    return typeof entryPoint === 'string' ? { ...manifest, main: entryPoint } : manifest;
}

module.exports = (request, options) =>
    resolveWithReanimated(request, { ...options, packageFilter: preferReactNativeField });

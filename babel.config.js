const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = {
    // Without `runtimeVersion`, Babel assumes 7.0.0 and copies each newer helper into every module that needs it.
    presets: [['module:@react-native/babel-preset', { enableBabelRuntime: runtimeVersion }]],
    plugins: [
        // Required by zod's `export * as` statements.
        '@babel/plugin-transform-export-namespace-from',
        // Must stay last.
        'react-native-worklets/plugin',
    ],
};

module.exports = {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
        // Required by zod's `export * as` statements.
        '@babel/plugin-transform-export-namespace-from',
        // Must stay last.
        'react-native-worklets/plugin',
    ],
};

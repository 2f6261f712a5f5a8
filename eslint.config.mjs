import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

// A directory of src/ may import only from its own row and later rows.
const LAYERS = [
    ['navigation'],
    ['screens'],
    ['components'],
    ['hooks'],
    ['context'],
    ['state'],
    ['tracking', 'storage', 'device', 'pageScripts', 'theme'],
    ['utils'],
    ['constants', 'types'],
];

const getSourcePaths = directories => directories.map(directory => `./src/${directory}`);

const LAYER_ZONES = LAYERS.slice(1).map((layer, index) => ({
    target: getSourcePaths(layer),
    from: getSourcePaths(LAYERS.slice(0, index + 1).flat()),
    message: 'Imports point down the layers of docs/architecture.md.',
}));

const BARREL_IMPORTS = [
    { name: 'lucide-react-native', allowTypeImports: true, message: 'Import lucide-react-native/icons/<name>.' },
    { name: 'date-fns', message: 'Import date-fns/<function>.' },
    { name: 'date-fns-tz', message: 'Import date-fns-tz/<function>.' },
];

const NATIVE_IMPORTS = [
    'react-native-webview',
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-community/netinfo',
    '@react-native-clipboard/clipboard',
    '@react-native-documents/picker',
].map(name => ({ name, message: 'Use the Device interface; only src/device imports this library.' }));

const REACT_IMPORTS = ['react', 'react-native', 'zustand'].map(name => ({
    name,
    message: 'This layer is independent of React; stores come from zustand/vanilla.',
}));

const restrictImports = paths => ({ '@typescript-eslint/no-restricted-imports': ['error', { paths }] });

export default defineConfig(
    { ignores: ['android', 'ios', 'out', 'coverage', 'src/generated'] },
    js.configs.recommended,
    typescript.configs.strict,
    { files: ['App.tsx', '{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
    { rules: { curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error' } },
    {
        files: ['**/*.{js,mjs}'],
        languageOptions: { globals: { ...globals.node, ...globals.jest } },
        rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
    {
        // Tests are not type-checked, so nothing else reports an undefined name.
        files: ['{__tests__,test,e2e}/**/*.{ts,tsx}'],
        languageOptions: { globals: { ...globals.node, ...globals.jest } },
        rules: { 'no-undef': 'error' },
    },
    { files: ['{dev,e2e}/**/*.{js,mjs,ts}'], languageOptions: { globals: globals.browser } },
    {
        files: ['App.tsx', 'src/**/*.{ts,tsx}'],
        languageOptions: { parserOptions: { projectService: true } },
        plugins: { 'import-x': importX },
        settings: {
            'import-x/extensions': ['.ts', '.tsx'],
            'import-x/resolver-next': [createTypeScriptImportResolver()],
        },
        rules: {
            ...restrictImports([...BARREL_IMPORTS, ...NATIVE_IMPORTS]),
            '@typescript-eslint/consistent-type-imports': 'error',
            '@typescript-eslint/no-floating-promises': 'error',
            '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
            'import-x/no-cycle': ['error', { ignoreExternal: true }],
            'import-x/no-default-export': 'error',
            'import-x/no-restricted-paths': [
                'error',
                {
                    zones: [
                        ...LAYER_ZONES,
                        { target: ['./src', './App.tsx'], from: ['./dev', './test', './e2e', './bench'] },
                        {
                            target: getSourcePaths(LAYERS.flat().filter(directory => directory !== 'device')),
                            from: ['./src/device', './specs'],
                            message: 'Use the Device that the entry point hands in.',
                        },
                    ],
                },
            ],
            'no-restricted-syntax': [
                'error',
                { selector: 'ExportAllDeclaration, ExportNamedDeclaration[source]', message: 'No barrel files.' },
            ],
        },
    },
    {
        files: ['App.tsx', 'src/**/*.{ts,tsx}'],
        ignores: ['src/pageScripts/**'],
        rules: {
            'no-restricted-globals': [
                'error',
                { name: 'URL', message: "React Native's URL misparses hosts. Use src/utils/url.ts." },
                { name: 'structuredClone', message: 'Absent from Hermes.' },
                { name: 'TextDecoder', message: 'Absent from Hermes.' },
            ],
            'no-restricted-properties': [
                'error',
                { property: 'toSorted', message: 'Absent from Hermes. Copy the array and call sort.' },
                { property: 'groupBy', message: 'Absent from Hermes.' },
            ],
        },
    },
    { files: ['src/device/**'], rules: restrictImports(BARREL_IMPORTS) },
    {
        files: ['src/{state,tracking,storage,utils}/**'],
        rules: restrictImports([...BARREL_IMPORTS, ...NATIVE_IMPORTS, ...REACT_IMPORTS]),
    },
);

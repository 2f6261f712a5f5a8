const { availableParallelism } = require('node:os');

const ES_MODULE_PACKAGES = [
    '@?react-native',
    '@react-navigation',
    'react-freeze',
    '@notifee',
    '@shopify/flash-list',
    'lucide-react-native',
    'd3-',
    'internmap',
];

// These directories test code without a platform branch, so one platform runs them.
const PLATFORM_INDEPENDENT_TESTS = '/__tests__/(utils|tracking|storage|state|theme|faults)/';

const ANDROID_ONLY_TESTS = '\\.android\\.test\\.';
const IOS_ONLY_TESTS = '\\.ios\\.test\\.';

function createProject(platform, testPathIgnorePatterns) {
    return {
        displayName: platform,
        preset: '@react-native/jest-preset',
        haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
        testMatch: ['<rootDir>/__tests__/**/*.test.ts?(x)'],
        testPathIgnorePatterns,
        clearMocks: true,
        resolver: './test/jestResolver.js',
        setupFiles: [
            'react-native-gesture-handler/jestSetup',
            '@shopify/flash-list/jestSetup',
            './jest.setup.js',
            './test/webView/jestSetup.ts',
        ],
        transform: { '\\.mjs$': 'babel-jest' },
        transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
    };
}

module.exports = {
    projects: [
        createProject('ios', [ANDROID_ONLY_TESTS]),
        createProject('android', [PLATFORM_INDEPENDENT_TESTS, IOS_ONLY_TESTS]),
    ],
    // With a cold cache each worker transforms the same modules, so more workers than cores only repeat that work.
    maxWorkers: Math.min(4, availableParallelism()),
    testTimeout: 60_000,
};

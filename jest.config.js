const ES_MODULE_PACKAGES = [
    '@?react-native',
    '@react-navigation',
    '@notifee',
    '@shopify/flash-list',
    'lucide-react-native',
    'd3-',
    'internmap',
];

// These directories test code without a platform branch, so one platform runs them.
const PLATFORM_INDEPENDENT_TESTS = '/__tests__/(utils|tracking|storage|state|theme|faults)/';

const ANDROID_ONLY_TESTS = '\\.android\\.test\\.';

function createProject(platform, testPathIgnorePatterns) {
    return {
        displayName: platform,
        preset: '@react-native/jest-preset',
        haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
        testMatch: ['<rootDir>/__tests__/**/*.test.ts?(x)'],
        testPathIgnorePatterns,
        resolver: 'react-native-reanimated/jest/resolver',
        setupFiles: [
            'react-native-gesture-handler/jestSetup',
            '@shopify/flash-list/jestSetup',
            './jest.setup.js',
            './test/webViewMock.ts',
        ],
        transform: { '\\.mjs$': 'babel-jest' },
        transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
    };
}

module.exports = {
    projects: [createProject('ios', [ANDROID_ONLY_TESTS]), createProject('android', [PLATFORM_INDEPENDENT_TESTS])],
    maxWorkers: 4,
    testTimeout: 60_000,
};

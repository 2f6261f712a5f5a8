import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { IOS_SOURCE_DIRECTORY, KOTLIN_DIRECTORY, listFiles, readText } from './files.mjs';

const WEB_VIEW_APPLE_DIRECTORY = 'node_modules/react-native-webview/apple';

/** Keyed by the package prefix that each directory declares. */
const JAVA_SOURCE_DIRECTORIES = {
    'com.facebook.react': 'node_modules/react-native/ReactAndroid/src/main/java',
    'com.reactnativecommunity.webview': 'node_modules/react-native-webview/android/src/main/java',
};
const GRADLE_GENERATED_CLASSES = ['PackageList', 'ReactNativeApplicationEntryPoint'];

/** Keyed by the directory name in an `#import`. */
const HEADER_DIRECTORIES = {
    React: 'node_modules/react-native/React',
    'react-native-webview': WEB_VIEW_APPLE_DIRECTORY,
};

function checkPatchIsApplied(patchPath) {
    const { status } = spawnSync('git', ['apply', '--reverse', '--check', patchPath]);
    return status === 0 ? [] : [`${patchPath}: is not applied to node_modules; run npm ci`];
}

// A nil value in a dictionary literal throws, and a page can make both of these properties nil.
function checkNullableDictionaryValues(filePath) {
    const entries = readText(filePath).match(/@"\w+" *:[^,}\n]*\.(absoluteString|body)(?=\s*[,}])/g) ?? [];
    return entries.map(entry => `${filePath}: the value of ${entry} can be nil`);
}

function isClassMissing({ packageName, className }) {
    const prefix = Object.keys(JAVA_SOURCE_DIRECTORIES).find(key => packageName.startsWith(key));
    if (!prefix || GRADLE_GENERATED_CLASSES.includes(className)) {
        return false;
    }
    const directory = path.join(JAVA_SOURCE_DIRECTORIES[prefix], ...packageName.split('.'));
    const filePaths = existsSync(directory) ? listFiles(directory, /\.(java|kt)$/) : [];
    const declaration = new RegExp(`(class|interface|object) ${className}\\b`);
    return !filePaths.some(filePath => path.dirname(filePath) === directory && declaration.test(readText(filePath)));
}

function isHeaderMissing({ directoryName, fileName }) {
    const directory = HEADER_DIRECTORIES[directoryName];
    return (
        directory !== undefined && !listFiles(directory, /\.h$/).some(filePath => path.basename(filePath) === fileName)
    );
}

function checkImports(filePaths, importPattern, isMissing) {
    return filePaths.flatMap(filePath =>
        [...readText(filePath).matchAll(importPattern)]
            .filter(match => isMissing(match.groups))
            .map(([statement]) => `${filePath}: cannot resolve ${statement}`),
    );
}

export function checkLibraries() {
    const kotlinPaths = listFiles(KOTLIN_DIRECTORY, /\.kt$/);
    const objectiveCPaths = listFiles(IOS_SOURCE_DIRECTORY, /\.(h|mm)$/);
    return [
        ...listFiles('patches', /\.patch$/).flatMap(checkPatchIsApplied),
        ...[...objectiveCPaths, ...listFiles(WEB_VIEW_APPLE_DIRECTORY, /\.mm?$/)].flatMap(
            checkNullableDictionaryValues,
        ),
        ...checkImports(kotlinPaths, /^import (?<packageName>[a-z.]+)\.(?<className>[A-Z]\w+)/gm, isClassMissing),
        ...checkImports(objectiveCPaths, /^#import <(?<directoryName>.+)\/(?<fileName>.+)>/gm, isHeaderMissing),
    ];
}

import { existsSync } from 'node:fs';
import path from 'node:path';
import xcode from 'xcode';
import { IOS_SOURCE_DIRECTORY, listFiles, readText } from './files.mjs';

const XCODE_PROJECT_PATH = 'ios/Awhile.xcodeproj/project.pbxproj';

// The parser stores comments as string entries beside the objects.
function getSectionObjects(section) {
    return Object.values(section).filter(value => typeof value === 'object');
}

// Only the Pods group has a path, so every other reference is relative to ios/.
function getReferencePath(fileReference) {
    return path.join('ios', fileReference.path.replaceAll('"', ''));
}

function checkFileReferences(objects) {
    return (
        getSectionObjects(objects.PBXFileReference)
            .filter(fileReference => fileReference.sourceTree === '"<group>"')
            .map(getReferencePath)
            // `pod install` creates the xcconfig files.
            .filter(filePath => !filePath.endsWith('.xcconfig') && !existsSync(filePath))
            .map(filePath => `${XCODE_PROJECT_PATH}: references the missing file ${filePath}`)
    );
}

function checkBuildPhase(objects, phaseName, expectedPaths) {
    const [phase] = getSectionObjects(objects[`PBX${phaseName}BuildPhase`]);
    const actualPaths = phase.files.map(({ value: buildFileId }) =>
        getReferencePath(objects.PBXFileReference[objects.PBXBuildFile[buildFileId].fileRef]),
    );
    return expectedPaths
        .filter(filePath => !actualPaths.includes(filePath))
        .map(filePath => `${XCODE_PROJECT_PATH}: the ${phaseName} phase omits ${filePath}`);
}

function checkFontRegistration() {
    const plistPath = path.join(IOS_SOURCE_DIRECTORY, 'Info.plist');
    return listFiles('assets', /\.ttf$/)
        .filter(fontPath => !readText(plistPath).includes(`<string>${path.basename(fontPath)}</string>`))
        .map(fontPath => `${plistPath}: UIAppFonts omits ${fontPath}`);
}

export function checkXcodeProject() {
    const { objects } = xcode.project(XCODE_PROJECT_PATH).parseSync().hash.project;
    return [
        ...checkFileReferences(objects),
        ...checkBuildPhase(objects, 'Sources', listFiles(IOS_SOURCE_DIRECTORY, /\.(swift|mm?)$/)),
        ...checkBuildPhase(objects, 'Resources', [
            ...listFiles(IOS_SOURCE_DIRECTORY, /\.(xcassets|xcprivacy)$/),
            ...listFiles('assets', /\.(ttf|wav)$/),
        ]),
        ...checkFontRegistration(),
    ];
}

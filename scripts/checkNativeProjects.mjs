// Static checks of android/ and ios/ that need no SDK. They do not type-check native code.
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import xcode from 'xcode';

const CODEGEN_DIRECTORY = 'out/codegen';
const KOTLIN_DIRECTORY = 'android/app/src/main/java';
const IOS_SOURCE_DIRECTORY = 'ios/Awhile';
const XCODE_PROJECT_PATH = 'ios/Awhile.xcodeproj/project.pbxproj';

const KOTLIN_TYPES = { boolean: 'Boolean', double: 'Double' };

function readText(filePath) {
    return readFileSync(filePath, 'utf8');
}

function listFiles(directory, pattern) {
    return readdirSync(directory, { recursive: true })
        .map(relativePath => path.join(directory, relativePath))
        .filter(filePath => pattern.test(filePath));
}

function runCodegen() {
    rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
    const options = ['--path', '.', '--platform', 'all', '--outputPath', CODEGEN_DIRECTORY];
    execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'codegen', ...options], { encoding: 'utf8' });
}

/** Each signature must be followed by a block body in `filePath`. Whitespace is ignored. */
function checkSignatures(filePath, signatures) {
    if (signatures.length === 0) {
        return [`${filePath}: the codegen output has no method to compare`];
    }
    const removeWhitespace = text => text.replace(/\s/g, '');
    const source = removeWhitespace(readText(filePath));
    return signatures
        .filter(signature => !source.includes(`${removeWhitespace(signature)}{`))
        .map(signature => `${filePath}: missing ${signature.replace(/\s+/g, ' ')}`);
}

function getKotlinType(javaType) {
    const typeName = javaType.replace('@Nullable ', '');
    return `${KOTLIN_TYPES[typeName] ?? typeName}${typeName === javaType ? '' : '?'}`;
}

function getKotlinSignature({ returnType, name, parameters }) {
    const kotlinParameters = [...parameters.matchAll(/((?:@Nullable )?\w+) (\w+)/g)].map(
        ([, javaType, parameterName]) => `${parameterName}: ${getKotlinType(javaType)}`,
    );
    const returnClause = returnType === 'void' ? '' : `: ${getKotlinType(returnType)}`;
    return `override fun ${name}(${kotlinParameters.join(', ')})${returnClause}`;
}

function checkKotlinModule() {
    const [specPath] = listFiles(CODEGEN_DIRECTORY, /NativeDeviceSpec\.java$/);
    const [modulePath] = listFiles(KOTLIN_DIRECTORY, /NativeDeviceModule\.kt$/);
    const methods = readText(specPath).matchAll(/abstract (?<returnType>.+) (?<name>\w+)\((?<parameters>.*)\);/g);
    const signatures = [...methods].map(method => getKotlinSignature(method.groups));
    return checkSignatures(modulePath, signatures);
}

function checkObjectiveCModule() {
    const [headerPath] = listFiles(CODEGEN_DIRECTORY, /ios.*AwhileSpecs\.h$/);
    const [protocol] = readText(headerPath).match(/@protocol NativeDeviceSpec.*?@end/s);
    const signatures = protocol.match(/^- [^;]+/gm) ?? [];
    return checkSignatures(path.join(IOS_SOURCE_DIRECTORY, 'RCTNativeDevice.mm'), signatures);
}

// The parser recovers from an omitted token by inserting an empty node.
function findSyntaxErrors(node) {
    return node.kind() === 'ERROR' || node.text() === '' ? [node] : node.children().flatMap(findSyntaxErrors);
}

function checkSyntax(language, filePaths) {
    return filePaths.flatMap(filePath =>
        findSyntaxErrors(parse(language, readText(filePath)).root()).map(
            node => `${filePath}:${node.range().start.line + 1}: syntax error`,
        ),
    );
}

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

function checkXcodeProject() {
    const { objects } = xcode.project(XCODE_PROJECT_PATH).parseSync().hash.project;
    return [
        ...checkFileReferences(objects),
        ...checkBuildPhase(objects, 'Sources', listFiles(IOS_SOURCE_DIRECTORY, /\.(swift|mm?)$/)),
        ...checkBuildPhase(objects, 'Resources', [
            ...listFiles(IOS_SOURCE_DIRECTORY, /\.(xcassets|xcprivacy)$/),
            ...listFiles('assets', /\.(ttf|wav)$/),
        ]),
    ];
}

function checkFontRegistration() {
    const plistPath = path.join(IOS_SOURCE_DIRECTORY, 'Info.plist');
    return listFiles('assets', /\.ttf$/)
        .filter(fontPath => !readText(plistPath).includes(`<string>${path.basename(fontPath)}</string>`))
        .map(fontPath => `${plistPath}: UIAppFonts omits ${fontPath}`);
}

process.chdir(path.join(import.meta.dirname, '..'));
registerDynamicLanguage({ kotlin, swift });
runCodegen();

const errors = [
    ...checkKotlinModule(),
    ...checkObjectiveCModule(),
    ...checkSyntax('kotlin', listFiles(KOTLIN_DIRECTORY, /\.kt$/)),
    ...checkSyntax('swift', listFiles(IOS_SOURCE_DIRECTORY, /\.swift$/)),
    ...checkXcodeProject(),
    ...checkFontRegistration(),
];

if (errors.length > 0) {
    console.error(errors.join('\n'));
    process.exitCode = 1;
} else {
    console.log('Module signatures, Kotlin and Swift syntax, and Xcode file lists are valid.');
}

import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { IOS_SOURCE_DIRECTORY, KOTLIN_DIRECTORY, listFiles, readText } from './files.mjs';

const CODEGEN_DIRECTORY = 'out/codegen';
const OBJECTIVE_C_MODULE_PATH = path.join(IOS_SOURCE_DIRECTORY, 'RCTNativeDevice.mm');
const KOTLIN_TYPES = { boolean: 'Boolean', double: 'Double' };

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
    return checkSignatures(OBJECTIVE_C_MODULE_PATH, signatures);
}

// RCTModuleProviders creates a second instance of the module, and an event that it emits crashes the app.
function checkInitIsInherited() {
    const isOverridden = /^- \(\w+\)init\b/m.test(readText(OBJECTIVE_C_MODULE_PATH));
    return isOverridden ? [`${OBJECTIVE_C_MODULE_PATH}: overrides init; use initialize`] : [];
}

// Codegen reduces the union of `WebViewEvent.type` to a string.
function checkEventTypes(directory) {
    const [typeUnion] = readText('specs/NativeDevice.ts').match(/\btype:[^;]+/);
    const source = listFiles(directory, /\.(kt|mm)$/)
        .map(readText)
        .join('');
    return [...typeUnion.matchAll(/'(\w+)'/g)]
        .filter(([, eventType]) => !source.includes(`"${eventType}"`))
        .map(([, eventType]) => `${directory}: never emits the WebViewEvent type ${eventType}`);
}

export function checkNativeModule() {
    runCodegen();
    return [
        ...checkKotlinModule(),
        ...checkObjectiveCModule(),
        ...checkInitIsInherited(),
        ...checkEventTypes(KOTLIN_DIRECTORY),
        ...checkEventTypes(IOS_SOURCE_DIRECTORY),
    ];
}

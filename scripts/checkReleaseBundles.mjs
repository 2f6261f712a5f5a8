// Jest and the preview accept imports and syntax that Metro or Hermes reject, so both tools run here.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const MAX_BUNDLE_BYTES = 4_200_000;
const OUTPUT_DIRECTORY = 'out/release';
const DEVELOPMENT_SOURCE = /^(dev|test|__tests__|e2e|bench)\/|(^|\/)node_modules\/react-native-web\//;
const HERMESC_BINARIES = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' };

function runCommand(command, commandArguments) {
    execFileSync(command, commandArguments, { stdio: 'inherit' });
}

function getHermescPath() {
    const binary = HERMESC_BINARIES[process.platform];
    if (!binary) {
        throw new Error(`hermes-compiler has no binary for process.platform ${process.platform}`);
    }
    return path.join('node_modules/hermes-compiler/hermesc', binary);
}

function buildBundle(platform, bundlePath) {
    runCommand(process.execPath, [
        'node_modules/react-native/cli.js',
        'bundle',
        `--platform=${platform}`,
        '--dev=false',
        '--entry-file=index.js',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${bundlePath}.map`,
    ]);
}

/** The modules of the bundle, relative to the project root and with forward slashes. */
function listSources(bundlePath) {
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    return sources.map(source => path.relative('.', source).replaceAll(path.sep, '/'));
}

function checkSources(bundlePath) {
    const sources = listSources(bundlePath);
    // Another path format would match nothing below, and so pass.
    if (!sources.includes('index.js')) {
        return [`${bundlePath}.map: sources omits index.js`];
    }
    return sources.filter(source => DEVELOPMENT_SOURCE.test(source)).map(source => `${bundlePath} includes ${source}`);
}

function checkSize(bundlePath) {
    const { size } = statSync(bundlePath);
    console.log(`${bundlePath}: ${size} bytes`);
    return size > MAX_BUNDLE_BYTES ? [`${bundlePath} must be at most ${MAX_BUNDLE_BYTES} bytes, got ${size}`] : [];
}

function checkPlatform(platform) {
    const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
    const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
    buildBundle(platform, bundlePath);
    runCommand(getHermescPath(), ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
    return [...checkSources(bundlePath), ...checkSize(bundlePath)];
}

process.chdir(path.join(import.meta.dirname, '..'));
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
runCommand(process.execPath, ['scripts/buildPageScript.mjs']);

const errors = PLATFORMS.flatMap(checkPlatform);

if (errors.length > 0) {
    console.error(errors.join('\n'));
    process.exitCode = 1;
} else {
    console.log('Both release bundles compile with Hermes, contain no development code and are within the size limit.');
}

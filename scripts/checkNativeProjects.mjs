// Static checks of android/, ios/ and patches/ that need no SDK. They do not type-check native code.
import path from 'node:path';
import { checkLibraries } from './nativeChecks/libraries.mjs';
import { checkNativeModule } from './nativeChecks/nativeModule.mjs';
import { checkSyntax } from './nativeChecks/syntax.mjs';
import { checkXcodeProject } from './nativeChecks/xcodeProject.mjs';

process.chdir(path.join(import.meta.dirname, '..'));

const errors = [...checkNativeModule(), ...checkSyntax(), ...checkLibraries(), ...checkXcodeProject()];

if (errors.length > 0) {
    console.error(errors.join('\n'));
    process.exitCode = 1;
} else {
    console.log('Module signatures, Kotlin and Swift syntax, library imports, patches and Xcode file lists are valid.');
}

import { buildSync } from 'esbuild';
import { Linter } from 'eslint';
import globals from 'globals';

/** Returns the names that the bundle of `entryPath` resolves in the global scope. */
export function findGlobalNames(entryPath: string): string[] {
    const { outputFiles } = buildSync({
        entryPoints: [entryPath],
        bundle: true,
        format: 'esm',
        write: false,
    });
    const messages = new Linter().verify(outputFiles[0].text, {
        languageOptions: { globals: Object.fromEntries(Object.keys(globals.builtin).map(name => [name, 'off'])) },
        rules: { 'no-undef': ['error', { typeof: true }] },
    });
    // Each message reads "'name' is not defined."
    return [...new Set(messages.map(({ message }) => message.split("'")[1]))].sort();
}

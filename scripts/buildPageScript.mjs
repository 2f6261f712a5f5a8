// Hermes keeps no function source, so the code that runs in web pages is bundled into strings.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';

/** Every frame of every page parses the page script. */
const MAX_PAGE_SCRIPT_BYTES = 30_000;

const sourceDirectory = path.join(import.meta.dirname, '../src');
const outputDirectory = path.join(sourceDirectory, 'generated');

async function buildBundle({ entryPath, globalName, exportName, maxByteCount = Infinity }) {
    const { outputFiles } = await build({
        entryPoints: [path.join(sourceDirectory, entryPath)],
        bundle: true,
        minify: true,
        format: 'iife',
        globalName,
        target: ['safari15.1', 'chrome90'],
        // Chrome 90 has optional chaining. esbuild would expand every use for a V8 bug in `a?.(...b, c)`.
        supported: { 'optional-chain': true },
        write: false,
    });
    const [{ contents, text }] = outputFiles;
    if (contents.length > maxByteCount) {
        throw new RangeError(`${entryPath} must bundle to at most ${maxByteCount} bytes, got ${contents.length}`);
    }
    await writeFile(
        path.join(outputDirectory, `${globalName}.ts`),
        `// Generated from src/pageScripts by scripts/buildPageScript.mjs.

/** Declares the variable \`${globalName}\`, which holds the exports of src/${entryPath}. */
export const ${exportName}: string = ${JSON.stringify(text)};
`,
    );
}

await mkdir(outputDirectory, { recursive: true });
await buildBundle({
    entryPath: 'pageScripts/main.ts',
    globalName: 'pageScript',
    exportName: 'PAGE_SCRIPT_BUNDLE',
    maxByteCount: MAX_PAGE_SCRIPT_BYTES,
});
await buildBundle({
    entryPath: 'pageScripts/find/findInPage.ts',
    globalName: 'findScript',
    exportName: 'FIND_SCRIPT_BUNDLE',
});
await buildBundle({
    entryPath: 'pageScripts/reader/main.ts',
    globalName: 'articleScript',
    exportName: 'ARTICLE_SCRIPT_BUNDLE',
});

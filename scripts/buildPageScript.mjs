// Hermes keeps no function source, so the code that runs in web pages is bundled into a string.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';

const sourceDirectory = path.join(import.meta.dirname, '../src');
const outputDirectory = path.join(sourceDirectory, 'generated');

const { outputFiles } = await build({
    entryPoints: [path.join(sourceDirectory, 'pageScripts/main.ts')],
    bundle: true,
    minify: true,
    format: 'iife',
    globalName: 'pageScript',
    target: ['safari15.1', 'chrome90'],
    write: false,
});

await mkdir(outputDirectory, { recursive: true });
await writeFile(
    path.join(outputDirectory, 'pageScript.ts'),
    `// Generated from src/pageScripts by scripts/buildPageScript.mjs.

/** Declares the variable \`pageScript\`, which holds the exports of src/pageScripts/main.ts. */
export const PAGE_SCRIPT_BUNDLE: string = ${JSON.stringify(outputFiles[0].text)};
`,
);

import { createRequire } from 'node:module';
import path from 'node:path';
import { buildSync } from 'esbuild';

const projectDirectory = path.join(import.meta.dirname, '../..');

/** Node 20 cannot import TypeScript. `sourcePath` is relative to the project directory. */
export function importTypeScript(sourcePath) {
    const outputPath = path.join(projectDirectory, 'out/webkit', `${sourcePath}.cjs`);
    buildSync({
        entryPoints: [path.join(projectDirectory, sourcePath)],
        outfile: outputPath,
        bundle: true,
        platform: 'node',
        packages: 'external',
    });
    return createRequire(import.meta.url)(outputPath);
}

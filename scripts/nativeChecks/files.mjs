import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const KOTLIN_DIRECTORY = 'android/app/src/main/java';
export const IOS_SOURCE_DIRECTORY = 'ios/Awhile';

export function readText(filePath) {
    return readFileSync(filePath, 'utf8');
}

export function listFiles(directory, pattern) {
    return readdirSync(directory, { recursive: true })
        .map(relativePath => path.join(directory, relativePath))
        .filter(filePath => pattern.test(filePath));
}

import { existsSync } from 'node:fs';
import { chromium } from 'playwright-core';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

const INSTALL_PATHS = [
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** Disables the requests that Chromium makes on its own. */
export const CHROMIUM_ARGS = [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    '--no-first-run',
];

/** The path of an installed Chromium or Chrome. `CHROMIUM_PATH` replaces the search. */
export function findChromium() {
    const pathMatches = EXECUTABLE_NAMES.flatMap(name => which.sync(name, { nothrow: true }) ?? []);
    const candidates = process.env.CHROMIUM_PATH
        ? [process.env.CHROMIUM_PATH]
        : [...pathMatches, ...INSTALL_PATHS, chromium.executablePath()];
    return candidates.find(path => existsSync(path));
}

import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { FIXTURE_SITES } from '../fixtureSites.mts';

interface FixtureResponse {
    status: number;
    headers: Record<string, string>;
    body?: Buffer;
}

const FIXTURE_DIRECTORY = path.join(import.meta.dirname, '../fixtures');

const SHARED_ASSETS = new Map([
    ['/base.css', { fileName: 'base.css', contentType: 'text/css' }],
    ['/regular.ttf', { fileName: '../../assets/fonts/Inter-Regular.ttf', contentType: 'font/ttf' }],
    ['/bold.ttf', { fileName: '../../assets/fonts/Inter-Bold.ttf', contentType: 'font/ttf' }],
]);

export const FIXTURE_URL_PATTERNS = FIXTURE_SITES.map(({ host }) => `*${host}/*`);

function findFixtureSite({ hostname }: URL) {
    return FIXTURE_SITES.find(({ host }) => hostname === host || hostname.endsWith(`.${host}`));
}

function getRedirectTarget(url: URL): URL | null {
    const target = url.searchParams.get('to') ?? '';
    const isValid = url.pathname === '/redirect' && URL.canParse(target) && findFixtureSite(new URL(target));
    return isValid ? new URL(target) : null;
}

/** Returns null unless `url` belongs to a fixture site. `/redirect?to=<fixture URL>` answers with a 302. */
export async function getFixtureResponse(url: URL): Promise<FixtureResponse | null> {
    const site = findFixtureSite(url);
    if (!site) {
        return null;
    }
    const redirectTarget = getRedirectTarget(url);
    if (redirectTarget) {
        return { status: 302, headers: { Location: redirectTarget.href } };
    }
    const file = SHARED_ASSETS.get(url.pathname) ?? { fileName: site.fileName, contentType: 'text/html' };
    const body = await readFile(path.join(FIXTURE_DIRECTORY, file.fileName));
    return { status: 200, headers: { 'Content-Type': file.contentType }, body };
}

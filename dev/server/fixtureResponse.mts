import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { FIXTURE_SITES } from '../fixtureSites.mts';

interface FixtureResponse {
    status: number;
    headers: Record<string, string>;
    body?: Buffer;
}

const FIXTURE_DIRECTORY = path.join(import.meta.dirname, '../fixtures');

const CONTENT_TYPES: Record<string, string> = {
    '.css': 'text/css',
    '.js': 'text/javascript',
    '.svg': 'image/svg+xml',
    '.ttf': 'font/ttf',
};

/** File names by URL path. Every site serves these, and its own document at any other path. */
const SHARED_ASSETS = new Map([
    ...readdirSync(FIXTURE_DIRECTORY, { recursive: true, encoding: 'utf8' })
        .filter(fileName => path.extname(fileName) in CONTENT_TYPES)
        .map(fileName => [`/${fileName.replaceAll(path.sep, '/')}`, fileName] as const),
    ['/regular.ttf', '../../assets/fonts/Inter-Regular.ttf'],
    ['/bold.ttf', '../../assets/fonts/Inter-Bold.ttf'],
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
    const fileName = SHARED_ASSETS.get(url.pathname) ?? site.fileName;
    const body = await readFile(path.join(FIXTURE_DIRECTORY, fileName));
    return { status: 200, headers: { 'Content-Type': CONTENT_TYPES[path.extname(fileName)] ?? 'text/html' }, body };
}

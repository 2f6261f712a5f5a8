import { once } from 'node:events';
import { createServer, type OutgoingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createToneFile } from './createToneFile';

interface Resource {
    body: Buffer;
    headers: OutgoingHttpHeaders;
}

export interface DocumentOptions {
    /** Forbids every inline style and script. */
    hasStrictCsp?: boolean;
    /** Serves the document from a second loopback host name. */
    isCrossOrigin?: boolean;
}

export interface FixtureServer {
    /** Returns the document's URL. */
    addDocument(html: string, options?: DocumentOptions): string;
    /** Returns the script's path. */
    addScript(source: string): string;
    /** Returns the URL of a PNG on the second host name. */
    addCrossOriginImage(png: Buffer, hasCorsHeader: boolean): string;
    /** Serves `png` at /favicon.ico. */
    setFavicon(png: Buffer): void;
    closeServer(): void;
}

export async function startFixtureServer(): Promise<FixtureServer> {
    const resources = new Map<string | undefined, Resource>([
        ['/tone.wav', { body: createToneFile(120), headers: { 'content-type': 'audio/wav' } }],
        ['/one-second.wav', { body: createToneFile(1), headers: { 'content-type': 'audio/wav' } }],
    ]);
    const server = createServer(({ url, headers }, response) =>
        sendResource(response, resources.get(url), headers.range),
    );
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const { port } = server.address() as AddressInfo;

    function addResource(content: string | Buffer, headers: OutgoingHttpHeaders): string {
        const path = `/${resources.size}`;
        resources.set(path, { body: Buffer.from(content), headers });
        return path;
    }

    return {
        addDocument(html, { hasStrictCsp, isCrossOrigin } = {}) {
            const path = addResource(`<!doctype html>${html}`, {
                'content-type': 'text/html; charset=utf-8',
                ...(hasStrictCsp && { 'content-security-policy': "default-src 'self'" }),
            });
            return `http://${isCrossOrigin ? 'localhost' : '127.0.0.1'}:${port}${path}`;
        },
        addScript: source => addResource(source, { 'content-type': 'text/javascript; charset=utf-8' }),
        addCrossOriginImage(png, hasCorsHeader) {
            const path = addResource(png, {
                'content-type': 'image/png',
                ...(hasCorsHeader && { 'access-control-allow-origin': '*' }),
            });
            return `http://localhost:${port}${path}`;
        },
        setFavicon(png) {
            resources.set('/favicon.ico', { body: png, headers: { 'cache-control': 'no-store' } });
        },
        closeServer: () => server.close().closeAllConnections(),
    };
}

/** A media element can seek only if the server answers range requests. */
function sendResource(response: ServerResponse, resource: Resource | undefined, range: string | undefined): void {
    if (!resource) {
        response.writeHead(404).end();
        return;
    }
    const { body, headers } = resource;
    const startIndex = Number(range?.match(/\d+/)?.[0] ?? 0);
    response.writeHead(range ? 206 : 200, {
        ...headers,
        'accept-ranges': 'bytes',
        'content-length': body.length - startIndex,
        ...(range && { 'content-range': `bytes ${startIndex}-${body.length - 1}/${body.length}` }),
    });
    response.end(body.subarray(startIndex));
}

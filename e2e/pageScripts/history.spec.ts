import { expect } from '@playwright/test';
import { createLink, HISTORY_CHANGES } from './support/pageDocuments';
import { test } from './support/tab';

const ENGINE_SCRIPTS = {
    'with the Navigation API': '',
    'without the Navigation API': 'delete window.navigation',
};

for (const [engineName, engineScript] of Object.entries(ENGINE_SCRIPTS)) {
    test.describe(engineName, () => {
        test.beforeEach(async ({ page, tab }) => {
            await page.addInitScript(engineScript);
            await tab.openDocument(createLink('#end'));
        });

        for (const [name, script, kind, urlSuffix] of HISTORY_CHANGES) {
            test(`reports ${name} as ${kind}`, async ({ page, tab }) => {
                await page.evaluate(script);

                await expect
                    .poll(async () => (await tab.getMessages('historyChange')).at(-1))
                    .toMatchObject({ kind, url: expect.stringContaining(urlSuffix) });
            });
        }

        test('reports a pushState that keeps the URL, once', async ({ page, tab }) => {
            await page.evaluate(`history.pushState({ isDialogOpen: true }, '')`);

            expect(await tab.getMessages('historyChange')).toMatchObject([{ kind: 'push', url: page.url() }]);
        });

        test('reports nothing for a replaceState that keeps the URL', async ({ page, tab }) => {
            await page.evaluate(`history.replaceState({ offset: 40 }, '')`);

            expect(await tab.getMessages('historyChange')).toEqual([]);
        });

        test('reports nothing for a pushState that throws', async ({ page, tab }) => {
            await page.evaluate(`try { history.pushState(() => {}, '', '/post') } catch {}`);

            expect(await tab.getMessages('historyChange')).toEqual([]);
        });

        test('reports one change for two clicks on a fragment link', async ({ page, tab }) => {
            await page.locator('a').dblclick();

            expect(await tab.getMessages('historyChange')).toHaveLength(1);
        });

        test('truncates a URL at 8,192 characters', async ({ page, tab }) => {
            await page.evaluate(`history.pushState(null, '', '#' + 'a'.repeat(20000))`);

            expect((await tab.getMessages('historyChange'))[0]?.url).toHaveLength(8192);
        });

        test('starts a new document with the navigationKind push', async ({ tab }) => {
            expect(await tab.getMessages('documentStart')).toMatchObject([{ navigationKind: 'push' }]);
        });

        test('starts a reloaded document with the navigationKind reload', async ({ page, tab }) => {
            await page.reload();

            expect(await tab.getMessages('documentStart')).toMatchObject([{ navigationKind: 'reload' }]);
        });

        test('starts a document that Back reaches with the navigationKind traverse', async ({ page, server, tab }) => {
            await page.goto(server.addDocument('Second'));

            await page.goBack();

            expect(await tab.getMessages('documentStart')).toMatchObject([{ navigationKind: 'traverse' }]);
        });
    });
}

test('starts a document that replaces another with the navigationKind replace', async ({ page, server, tab }) => {
    const url = server.addDocument('Second');
    await tab.openDocument('First');

    await page.evaluate(`location.replace('${url}')`);

    await page.waitForURL(url);
    expect(await tab.getMessages('documentStart')).toMatchObject([{ navigationKind: 'replace' }]);
});

test('reports a navigation that the page intercepts', async ({ page, tab }) => {
    await tab.openDocument(`${createLink('/post')}<script>navigation.onnavigate = event => event.intercept()</script>`);

    await page.locator('a').click();

    expect(await tab.getMessages('historyChange')).toMatchObject([
        { kind: 'push', url: expect.stringMatching(/post$/) },
    ]);
});

test('reports a pushState that an earlier script has wrapped, as on iOS', async ({ page, tab }) => {
    await page.addInitScript('delete window.navigation; history.pushState = history.pushState.bind(history)');
    await tab.openDocument('');

    await page.evaluate(`history.pushState(null, '', '/post')`);

    expect(await tab.getMessages('historyChange')).toMatchObject([{ kind: 'push' }]);
});

import { runInNewContext } from 'node:vm';
import { createArticleScript, createCommandScript, createPageScript } from '../../../src/device/webView/pageScript';
import { COMMAND_HANDLER_NAME } from '../../../src/pageScripts/commandHandlerName';

// The script's behavior in a document is tested in real browsers: see e2e/pageScripts and e2e/webkit.

const CONFIG = { isGrayscale: true, isMediaSuspended: false, isBackgroundPlayEnabled: false };

describe('createPageScript', () => {
    it('contains the config as JSON', () => {
        expect(createPageScript(CONFIG)).toContain(
            '({"isGrayscale":true,"isMediaSuspended":false,"isBackgroundPlayEnabled":false})',
        );
    });

    it('ends with true, a result that every engine can serialize', () => {
        expect(createPageScript(CONFIG)).toMatch(/; true;$/);
    });
});

describe('createArticleScript', () => {
    it('posts a null article when the extraction throws', () => {
        const postMessage = jest.fn();
        const window = { document: { nodeType: 9 }, Element: 1, ReactNativeWebView: { postMessage } };

        runInNewContext(createArticleScript(), { window });

        expect(postMessage.mock.calls).toEqual([['{"type":"article","article":null}']]);
    });
});

describe('createCommandScript', () => {
    it('evaluates to true without the page script', () => {
        expect(runInNewContext(createCommandScript({ type: 'pauseMedia' }), { window: {} })).toBe(true);
    });

    it.each(['tea', `"); throw 1; ("`, "'`${1}\\", '</script>', '\n\u2028\u2029', '\ud800'])(
        'passes the query %j unchanged',
        query => {
            const runCommand = jest.fn();

            runInNewContext(createCommandScript({ type: 'find', query, matchIndex: 2 }), {
                window: { [COMMAND_HANDLER_NAME]: runCommand },
            });

            expect(runCommand).toHaveBeenCalledWith({ type: 'find', query, matchIndex: 2 });
        },
    );
});

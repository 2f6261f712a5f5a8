import { ARTICLE_SCRIPT_BUNDLE } from '../../generated/articleScript';
import { FIND_SCRIPT_BUNDLE } from '../../generated/findScript';
import { PAGE_SCRIPT_BUNDLE } from '../../generated/pageScript';
import { COMMAND_HANDLER_NAME, FIND_LOADER_NAME } from '../../pageScripts/commandHandlerName';
import type { PageCommand, PageConfig } from '../../types/pageScript';
import type { ArticleMessage } from '../../types/reader';

/** Sent with each `find` command, so that no page load parses it. A document calls the function only once. */
const LOAD_FIND_STATEMENT = `window.${FIND_LOADER_NAME}?.(function (findDependencies) {
    ${FIND_SCRIPT_BUNDLE}return findScript;
});`;

// Each script ends with `true;` because WKWebView reports an error for a result that it cannot serialize.

/** Returns the script for the start of every frame's document. Only its first run in a document has an effect. */
export function createPageScript(config: PageConfig): string {
    return `(function () {${PAGE_SCRIPT_BUNDLE}pageScript.installPageScript(${JSON.stringify(config)});})(); true;`;
}

/** Returns a script for the main frame. It has no effect in a document without the page script. */
export function createCommandScript(command: PageCommand): string {
    const loadStatement = command.type === 'find' ? LOAD_FIND_STATEMENT : '';
    return `${loadStatement}window.${COMMAND_HANDLER_NAME}?.(${JSON.stringify(command)}); true;`;
}

/** Returns a script for the main frame that posts one `ArticleMessage`. It does not need the page script. */
export function createArticleScript(): string {
    const emptyMessage: ArticleMessage = { type: 'article', article: null };
    // The libraries can throw as early as their initialization in a page that has replaced a built-in.
    return `(function () {
        try {${ARTICLE_SCRIPT_BUNDLE}articleScript.postArticle();}
        catch { window.ReactNativeWebView?.postMessage('${JSON.stringify(emptyMessage)}'); }
    })(); true;`;
}

import { completeLoad, emitNativeEvent, submitForm } from '../../../test/webView/engine';
import { renderLoadedPageView } from '../../../test/webView/renderPageView';
import { showDialog } from '../../../test/webView/windows';

function renderPageAtDialogLimit() {
    const view = renderLoadedPageView();
    showDialog();
    showDialog();
    showDialog();
    return view;
}

describe('a JavaScript dialog', () => {
    it('is shown three times in a row and then suppressed', () => {
        renderLoadedPageView();

        expect([showDialog(), showDialog(), showDialog(), showDialog()]).toEqual([true, true, true, false]);
    });

    it('is suppressed once the tab is not interactive', () => {
        const view = renderLoadedPageView();

        view.setProps({ isInteractive: false });

        expect(showDialog()).toBe(false);
    });

    it('stays suppressed after the page navigates by itself', () => {
        renderPageAtDialogLimit();

        submitForm('https://example.com/again');
        completeLoad();

        expect(showDialog()).toBe(false);
    });

    it('is shown again after the user touches the page', () => {
        renderPageAtDialogLimit();

        emitNativeEvent('onTouchStart', {});

        expect(showDialog()).toBe(true);
    });

    it('is shown again after a new request', () => {
        const view = renderPageAtDialogLimit();

        view.requestUrl('https://example.org/');

        expect(showDialog()).toBe(true);
    });
});

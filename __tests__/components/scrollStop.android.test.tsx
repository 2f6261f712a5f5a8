import { renderFeed, scrollDown } from '../../test/pageInput';
import { getHeading, pressSystemBack } from '../../test/userActions';
import { completeLoad, tapLink } from '../../test/webView/engine';

it('leads from a scroll stop to the start page on system Back, past earlier pages', async () => {
    await renderFeed();
    tapLink('https://example.com/next');
    completeLoad();
    scrollDown(10);

    await pressSystemBack();

    expect(getHeading('Awhile')).toBeOnTheScreen();
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { setKeyboardOpen } from '../../test/pageInput';
import { pressButtons, renderAppWithPage } from '../../test/userActions';
import { postPageMessage } from '../../test/webView/engine';

/** The style of the view `testId` once its animations have finished. */
async function getFinalStyle(testId) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
    return getAnimatedStyle(screen.getByTestId(testId));
}

function emitLayout(element, height) {
    fireEvent(element, 'layout', { nativeEvent: { layout: { height } } });
}

async function showReminder(height) {
    const app = await renderAppWithPage({ sessionLimit: { minutes: 1 } });
    app.advanceClock(60_000);
    emitLayout(screen.getByTestId('banner'), height);
}

it.each(['timerTopClearance', 'timerBottomClearance'])('leaves room for a bar of the site in %s', async testId => {
    await renderAppWithPage();

    expect(await getFinalStyle(testId)).toMatchObject({ height: 64 });
});

it('moves below a banner', async () => {
    await showReminder(130);

    expect(await getFinalStyle('timerTopClearance')).toMatchObject({ height: 150 });
});

it('moves back when the banner closes', async () => {
    await showReminder(130);

    await pressButtons('Dismiss');

    expect(await getFinalStyle('timerTopClearance')).toMatchObject({ height: 64 });
});

it('moves above a snackbar', async () => {
    const app = await renderAppWithPage();
    act(() => app.services.snackbar.showMessage('Saved'));

    emitLayout(screen.getByText('Saved'), 70);

    expect(await getFinalStyle('timerBottomClearance')).toMatchObject({ height: 90 });
});

it('moves to the top while the keyboard is open', async () => {
    await renderAppWithPage();

    await setKeyboardOpen(true);

    expect(await getFinalStyle('timerPosition')).toMatchObject({ top: '0%', left: '100%' });
});

it('moves to the top while the page holds typed text', async () => {
    await renderAppWithPage();

    postPageMessage({ type: 'typedText', hasTypedText: true });

    expect(await getFinalStyle('timerPosition')).toMatchObject({ top: '0%', left: '100%' });
});

it('moves to the top while the page has a text field at the bottom', async () => {
    await renderAppWithPage();

    postPageMessage({ type: 'bottomTextField', hasBottomTextField: true });

    expect(await getFinalStyle('timerPosition')).toMatchObject({ top: '0%', left: '100%' });
});

it('returns to its corner when the keyboard closes', async () => {
    await renderAppWithPage();
    await setKeyboardOpen(true);

    await setKeyboardOpen(false);

    expect(await getFinalStyle('timerPosition')).toMatchObject({ top: '100%', left: '100%' });
});

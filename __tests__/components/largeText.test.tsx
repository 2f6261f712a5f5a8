import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderApp } from '../../test/renderApp';
import { createDailyVisits, createStoreWithRecords } from '../../test/storage/usageStore';
import { pressButtons, pressControl } from '../../test/userActions';

function renderAppAtFontScale(fontScale, options = {}) {
    Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
    return renderApp({ store: createStoreWithRecords(createDailyVisits('2027-03-07', 7)), ...options });
}

it.each([
    [1, 16],
    [2, 17],
])('at font scale %i, sets the value of one of three tiles in %i pt', async (fontScale, expectedFontSize) => {
    await renderAppAtFontScale(fontScale);

    await pressButtons('Dashboard', 'Your week');

    expect(screen.getByText('0 times')).toHaveStyle({ fontSize: expectedFontSize });
});

it.each([
    [1, 1],
    [2, 2],
])('at font scale %i, gives a legend label %i lines', async (fontScale, expectedLineCount) => {
    await renderAppAtFontScale(fontScale);

    await pressButtons('Dashboard', 'History');

    expect(within(screen.getByTestId('chartLegend')).getByText('example.com')).toHaveProp(
        'numberOfLines',
        expectedLineCount,
    );
});

it.each([
    [1, 'row'],
    [2, 'column'],
])('at font scale %i, lays out a pending change and its Cancel as a %s', async (fontScale, expectedDirection) => {
    await renderAppAtFontScale(fontScale, { settings: { isStrictModeEnabled: true } });
    await pressButtons('Settings');

    await pressControl('Strict mode', 'switch');

    expect(screen.getByTestId('pendingChange')).toHaveStyle({ flexDirection: expectedDirection });
});

it('keeps a snackbar of several lines above the menu on screen', async () => {
    const app = await renderAppAtFontScale(2);
    await pressButtons('Menu');
    act(() => app.services.snackbar.showMessage('Saved'));

    fireEvent(screen.getByText('Saved'), 'layout', { nativeEvent: { layout: { height: 150 } } });

    expect(screen.getByTestId('sheetSnackbarArea')).toHaveStyle({ height: 162 });
});

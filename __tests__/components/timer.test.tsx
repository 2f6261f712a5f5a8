import { act, fireEvent, screen } from '@testing-library/react-native';
import {
    createGestureController,
    fireGestureHandler,
    getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { PhonePageView } from '../../src/device/webView/PhonePageView';
import { getColors } from '../../src/theme/colors';
import { flushUpdates } from '../../test/renderApp';
import { getAddressBar, getControl, pressButtons, queryControl, renderAppWithPage } from '../../test/userActions';

const COLORS = getColors('light', 'blue');
const ONE_MINUTE_SESSION = { sessionLimit: { minutes: 1 } };
const FIVE_MINUTE_LIMIT = { domainLimits: [{ domain: 'example.com', dailyMinutes: 5 }] };

function fireGesture(testId) {
    act(() => fireGestureHandler(getByGestureTestId(testId)));
    return flushUpdates();
}

/** Drags a 100 x 50 timer within a 400 x 650 area. */
function dragTimer({ translationX, translationY, velocityX = 0 }) {
    fireEvent(getControl('Timer'), 'layout', { nativeEvent: { layout: { width: 100, height: 50 } } });
    fireEvent(findLayoutAncestor(findLayoutAncestor(getControl('Timer'))), 'layout', {
        nativeEvent: { layout: { width: 400, height: 650 } },
    });
    const gesture = createGestureController('timerDrag');
    gesture.begin({ translationX: 0, translationY: 0 });
    gesture.activate({ translationX: 0, translationY: 0 });
    gesture.update({ translationX, translationY });
    gesture.end({ translationX, translationY, velocityX, velocityY: 0 });
    return flushUpdates();
}

/** The nearest native view above the given element that measures itself. */
function findLayoutAncestor({ parent }) {
    return typeof parent.type === 'string' && parent.props.onLayout ? parent : findLayoutAncestor(parent);
}

function performTimerAction(label) {
    const timer = getControl('Timer');
    const { name } = timer.props.accessibilityActions.find(action => (action.label ?? action.name) === label);
    fireEvent(timer, 'accessibilityAction', { nativeEvent: { actionName: name } });
    return flushUpdates();
}

function getStoredCorner({ device }) {
    return JSON.parse(device.store.entries.get('settings')).timerCorner;
}

describe('timer readout', () => {
    it('shows the session time and the time on the domain today', async () => {
        const app = await renderAppWithPage();

        app.advanceClock(125_000);

        expect(screen.getByText('02:05')).toBeOnTheScreen();
        expect(screen.getByText('2 min')).toBeOnTheScreen();
    });

    it.each([
        ['00:47', 'text', 47_000],
        ['00:48', 'warningText', 48_000],
        ['01:00', 'danger', 60_000],
    ])('draws %s of a 1 min session in the %s color', async (clockText, colorRole, durationMs) => {
        const app = await renderAppWithPage(ONE_MINUTE_SESSION);

        app.advanceClock(durationMs);

        expect(screen.getByText(clockText)).toHaveStyle({ color: COLORS[colorRole] });
    });

    it.each([
        ['20%', 'accent', 60_000],
        ['80%', 'warningFill', 240_000],
    ])('fills %s of the quota bar in the %s color', async (width, colorRole, durationMs) => {
        const app = await renderAppWithPage(FIVE_MINUTE_LIMIT);

        app.advanceClock(durationMs);

        expect(screen.getByTestId('usageBarFill')).toHaveStyle({ width, backgroundColor: COLORS[colorRole] });
    });

    it('has no quota bar without a limit', async () => {
        await renderAppWithPage();

        expect(screen.queryByTestId('usageBarFill')).not.toBeOnTheScreen();
    });
});

describe('timer gestures', () => {
    it('shows the remaining quota after a tap', async () => {
        const app = await renderAppWithPage(FIVE_MINUTE_LIMIT);
        app.advanceClock(120_000);

        await fireGesture('timerTap');

        expect(screen.getByText('3 min left')).toBeOnTheScreen();
    });

    it('collapses after a second tap', async () => {
        await renderAppWithPage();
        await fireGesture('timerTap');

        await fireGesture('timerTap');

        expect(getControl('Timer')).toBeCollapsed();
    });

    it('hides after a long press', async () => {
        await renderAppWithPage();

        await fireGesture('timerLongPress');

        expect(queryControl('Timer')).not.toBeOnTheScreen();
    });

    it.each([[['Undo']], [['Menu', 'Show timer']]])('shows a hidden timer again through %j', async buttonNames => {
        await renderAppWithPage();
        await fireGesture('timerLongPress');

        await pressButtons(...buttonNames);

        expect(getControl('Timer')).toBeOnTheScreen();
    });

    it.each([
        ['tl', { translationX: -200, translationY: -400 }],
        ['tr', { translationX: -100, translationY: -400 }],
        ['br', { translationX: -100, translationY: -200 }],
        ['bl', { translationX: -40, translationY: 0, velocityX: -1500 }],
    ])('saves corner %s after a drag of %j from the bottom right', async (expectedCorner, drag) => {
        const app = await renderAppWithPage();

        await dragTimer(drag);

        expect(getStoredCorner(app)).toBe(expectedCorner);
    });

    it('starts in the saved corner', async () => {
        await renderAppWithPage({ settings: { timerCorner: 'tr' } });

        expect(findLayoutAncestor(getControl('Timer'))).toHaveStyle({ top: '0%', left: '100%' });
    });
});

describe('timer accessibility actions', () => {
    it('expands on activation', async () => {
        await renderAppWithPage();

        await performTimerAction('activate');

        expect(getControl('Timer')).toBeExpanded();
    });

    it('hides on "Hide timer"', async () => {
        await renderAppWithPage();

        await performTimerAction('Hide timer');

        expect(queryControl('Timer')).not.toBeOnTheScreen();
    });

    it('saves the corner on "Move to top left"', async () => {
        const app = await renderAppWithPage();

        await performTimerAction('Move to top left');

        expect(getStoredCorner(app)).toBe('tl');
    });
});

describe('rendering', () => {
    /** Detects a render of a native view by its new props object, and of the page view by its call count. */
    async function listRenderedParts(performAction) {
        const PageView = jest.fn(PhonePageView);
        const app = await renderAppWithPage({ ...FIVE_MINUTE_LIMIT, deviceOverrides: { PageView } });
        const getRenderMarkers = () => ({
            pageView: PageView.mock.calls.length,
            toolbar: getControl('Menu').props,
            addressBar: getAddressBar().props,
            timer: getControl('Timer').props,
        });
        const markersBefore = getRenderMarkers();
        performAction(app);
        await flushUpdates();
        const markersAfter = getRenderMarkers();
        return Object.keys(markersBefore).filter(part => markersBefore[part] !== markersAfter[part]);
    }

    it('is limited to the timer while it ticks', async () => {
        expect(await listRenderedParts(app => app.advanceClock(10_000))).toEqual(['timer']);
    });

    it('is detected in the page view when grayscale changes', async () => {
        expect(await listRenderedParts(app => app.applySettings({ settings: { grayscale: true } }))).toContain(
            'pageView',
        );
    });

    it('is detected in the toolbar when the theme changes', async () => {
        expect(await listRenderedParts(app => app.applySettings({ settings: { themeMode: 'dark' } }))).toContain(
            'toolbar',
        );
    });
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { StyleSheet } from 'react-native';
import { createDomains, createTotal } from './factories';
import { renderApp } from './renderApp';
import { createStoreWithDays } from './storage/usageStore';
import { pressButtons } from './userActions';

export const TODAY = '2027-03-10';
export const MINUTES_BY_DATE = {
    [TODAY]: { 'feed.example': 30, 'docs.example': 14 },
    '2027-03-04': { 'feed.example': 12 },
    '2027-03-03': { 'feed.example': 112 },
    '2026-12-01': { 'video.example': 600 },
};

export const SEVEN_TOTALS = createDomains(7).map((domain, index) => createTotal(domain, 600 - 60 * index));

/** Half of the time on feed.example is distraction, and all of the time on docs.example is focus. */
function createClassifiedTotal([domain, minutes]) {
    return createTotal(domain, minutes * 60, {
        focusSeconds: domain === 'docs.example' ? minutes * 60 : 0,
        distractionSeconds: domain === 'feed.example' ? minutes * 30 : 0,
    });
}

export function createUsageStore(minutesByDate) {
    const createDay = date => ({ date, totals: Object.entries(minutesByDate[date]).map(createClassifiedTotal) });
    return createStoreWithDays(Object.keys(minutesByDate).map(createDay));
}

export async function openHistory(options = {}) {
    const app = await renderApp({ store: createUsageStore(MINUTES_BY_DATE), ...options });
    await pressButtons('Dashboard', 'History');
    return app;
}

function getTopOffset(element) {
    return element ? (StyleSheet.flatten(element.props?.style)?.top ?? getTopOffset(element.parent)) : 0;
}

/** In display order, which differs from the element order once FlashList has recycled a row. */
export function listDomainRowLabels() {
    return screen
        .getAllByLabelText(/^\w+\.example, /)
        .sort((first, second) => getTopOffset(first) - getTopOffset(second))
        .map(row => row.props.accessibilityLabel);
}

/** The chart is 338 wide, of which the plot takes 300. */
export function tapChart(x) {
    fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width: 338 } } });
    const gesture = createGestureController('chartTap');
    act(() => {
        gesture.begin({ x });
        gesture.activate({ x });
        gesture.end({ x });
    });
}

export async function openDashboard(totals, options = {}) {
    await renderApp({ store: createStoreWithDays([{ date: TODAY, totals }]), ...options });
    await pressButtons('Dashboard');
}

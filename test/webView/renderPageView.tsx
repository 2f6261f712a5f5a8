import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { PhonePageView } from '../../src/device/webView/PhonePageView';
import type { PageEvent, PageHandle, PageViewProps } from '../../src/types/page';
import { mergeKnownFields } from '../knownFields';
import { completeLoad, flushWebViews } from './engine';

export function createPageViewProps(overrides: Partial<PageViewProps> = {}): PageViewProps {
    const defaults = {
        ref: null,
        tabId: 'tab-1',
        request: { url: 'https://example.com/', id: 1 },
        initialConfig: { isGrayscale: false, isMediaSuspended: false, isBackgroundPlayEnabled: false },
        isDesktopSite: false,
        isInteractive: true,
        shouldKeepVisible: false,
        shouldAllowNavigation: () => true,
        shouldPreventAppLink: () => true,
        shouldAllowPopupUrl: () => true,
        onEvent: () => {},
    };
    return mergeKnownFields('the props', defaults, overrides);
}

/** Renders the adapter alone, with a pending load of https://example.com/, and records its events. */
export function renderPageView(overrides: Partial<PageViewProps> = {}) {
    const ref = createRef<PageHandle>();
    const events: PageEvent[] = [];
    const shouldAllowNavigation = jest.fn<boolean, [string]>(() => true);
    let props = createPageViewProps({ ref, shouldAllowNavigation, onEvent: event => events.push(event), ...overrides });
    render(<PhonePageView {...props} />);
    flushWebViews();

    function setProps(changes: Partial<PageViewProps>) {
        props = mergeKnownFields('the props', props, changes);
        screen.rerender(<PhonePageView {...props} />);
        flushWebViews();
    }

    function requestUrl(url: string) {
        setProps({ request: { url, id: props.request.id + 1 } });
    }

    function callHandle(callMethod: (handle: PageHandle) => void) {
        act(() => callMethod(ref.current as PageHandle));
        flushWebViews();
    }

    function getEvents(...types: PageEvent['type'][]) {
        return events.filter(event => types.includes(event.type));
    }

    return { events, shouldAllowNavigation, setProps, requestUrl, callHandle, getEvents };
}

/** Renders the adapter with https://example.com/ loaded and titled "Example". Recording starts after that load. */
export function renderLoadedPageView(overrides: Partial<PageViewProps> = {}) {
    const view = renderPageView(overrides);
    completeLoad({ title: 'Example' });
    view.events.length = 0;
    view.shouldAllowNavigation.mockClear();
    return view;
}

import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { View } from 'react-native';
import { PhonePageView } from '../../../src/device/webView/PhonePageView';
import type { PageHandle } from '../../../src/types/page';
import {
    completeLoad,
    emitNativeEvent,
    getReceivedCommands,
    postPageMessage,
    setViewCommandsHeld,
    tapLink,
} from '../../../test/webView/engine';
import { createPageViewProps, renderLoadedPageView } from '../../../test/webView/renderPageView';

describe('a page message', () => {
    it("is forwarded from the page's origin", () => {
        const view = renderLoadedPageView();

        postPageMessage({ type: 'playback', isAudible: true, playedMs: 5000 });

        expect(view.events).toEqual([
            { type: 'message', message: { type: 'playback', isAudible: true, playedMs: 5000 } },
        ]);
    });

    it("is forwarded from the pending navigation's origin", () => {
        const view = renderLoadedPageView();
        tapLink('https://example.org/story');

        postPageMessage({ type: 'title', title: 'Story' }, { senderUrl: 'https://example.org/story' });

        expect(view.getEvents('message')).toMatchObject([{ message: { type: 'title', title: 'Story' } }]);
    });

    it.each([
        'https://example.net/player',
        'https://ads.example.com/',
        'http://example.com/',
        'https://example.com:8443/',
        'about:srcdoc',
    ])('is dropped from an iframe at %s', senderUrl => {
        const view = renderLoadedPageView();

        postPageMessage({ type: 'documentStart' }, { senderUrl });

        expect(view.events).toEqual([]);
    });

    it("is dropped from the previous page's origin", () => {
        const view = renderLoadedPageView();
        tapLink('https://example.org/story');
        completeLoad();

        postPageMessage({ type: 'title', title: 'Example' }, { senderUrl: 'https://example.com/' });

        expect(view.getEvents('message')).toMatchObject([{ message: { type: 'documentStart' } }]);
    });

    it('is dropped when its data is invalid', () => {
        const view = renderLoadedPageView();

        emitNativeEvent('onMessage', { data: 'not JSON' });

        expect(view.events).toEqual([]);
    });

    it('does not commit the pending navigation when the current page sends documentStart', () => {
        const view = renderLoadedPageView();
        tapLink('https://example.org/story');

        postPageMessage({ type: 'documentStart' }, { senderUrl: 'https://example.com/' });

        expect(view.getEvents('commit')).toEqual([]);
    });
});

describe('sendCommand', () => {
    it('reaches the page', () => {
        const view = renderLoadedPageView();

        view.callHandle(handle => handle.sendCommand({ type: 'find', query: 'call({"a"});', matchIndex: 2 }));

        expect(getReceivedCommands()).toEqual([{ type: 'find', query: 'call({"a"});', matchIndex: 2 }]);
    });

    it('reaches the page while Android holds view commands', () => {
        const view = renderLoadedPageView();
        setViewCommandsHeld(true);

        view.callHandle(handle => handle.sendCommand({ type: 'pauseMedia' }));

        expect(getReceivedCommands()).toEqual([{ type: 'pauseMedia' }]);
    });

    it('reaches only its own tab', () => {
        const ref = createRef<PageHandle>();
        render(
            <View>
                <PhonePageView {...createPageViewProps({ tabId: 'visible' })} />
                <View aria-hidden>
                    <PhonePageView {...createPageViewProps({ tabId: 'hidden', ref })} />
                </View>
            </View>,
        );
        completeLoad();
        completeLoad({ tabId: 'hidden' });

        ref.current?.sendCommand({ type: 'pauseMedia' });

        expect(getReceivedCommands({ tabId: 'hidden' })).toEqual([{ type: 'pauseMedia' }]);
        expect(getReceivedCommands()).toEqual([]);
    });
});

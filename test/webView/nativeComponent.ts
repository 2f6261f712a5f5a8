import { createElement, useImperativeHandle, useLayoutEffect, useState, type Ref } from 'react';
import { Platform } from 'react-native';
import NativeDevice from '../../specs/NativeDevice';
import type { FakeWebView, NativeWebViewProps } from './FakeWebView';
import { FakeAndroidWebView } from './FakeAndroidWebView';
import { FakeIosWebView } from './FakeIosWebView';
import { mockWindowMethods } from './nativeWindowState';

export const HOST_COMPONENT_NAME = 'RNCWebView';

const mountedViews = new Set<FakeWebView>();
// As on a phone, source changes and view commands take effect after the JavaScript that caused them has returned.
let operationQueue: { view: FakeWebView; runOperation(): void }[] = [];
let isQueueHeld = false;

function enqueueOperation(view: FakeWebView, runOperation: () => void): void {
    operationQueue.push({ view, runOperation });
}

export function flushOperations(): void {
    while (!isQueueHeld && operationQueue.length > 0) {
        operationQueue.shift()?.runOperation();
    }
}

export function setQueueHeld(isHeld: boolean): void {
    isQueueHeld = isHeld;
}

export function findMountedView(nativeId: string): FakeWebView | undefined {
    return [...mountedViews].find(view => view.props.nativeID === nativeId);
}

export function findReaderView(): FakeWebView | undefined {
    return [...mountedViews].find(view => view.props.newSource.html);
}

function registerView(view: FakeWebView): void {
    mountedViews.add(view);
    mockWindowMethods();
    jest.mocked(NativeDevice.evaluateScript).mockImplementation((viewId, script) =>
        findMountedView(viewId)?.evaluateScript(script),
    );
}

function unregisterView(view: FakeWebView): void {
    mountedViews.delete(view);
    operationQueue = operationQueue.filter(operation => operation.view !== view);
    // The next test must not inherit a held queue.
    isQueueHeld &&= mountedViews.size > 0;
}

export const VIEW_COMMANDS = {
    goBack: (view: FakeWebView) => enqueueOperation(view, () => view.traverseHistory(-1)),
    goForward: (view: FakeWebView) => enqueueOperation(view, () => view.traverseHistory(1)),
    reload: (view: FakeWebView) => enqueueOperation(view, () => view.reloadPage()),
    stopLoading: (view: FakeWebView) => enqueueOperation(view, () => view.stopLoading()),
    injectJavaScript: (view: FakeWebView, script: string) => enqueueOperation(view, () => view.evaluateScript(script)),
};

export function NativeWebView({ ref, ...props }: NativeWebViewProps & { ref: Ref<FakeWebView> }) {
    const [view] = useState<FakeWebView>(() =>
        Platform.OS === 'android' ? new FakeAndroidWebView(props) : new FakeIosWebView(props),
    );

    useImperativeHandle(ref, () => view, [view]);

    useLayoutEffect(() => {
        registerView(view);
        return () => unregisterView(view);
    }, [view]);

    useLayoutEffect(() => {
        view.props = props;
        enqueueOperation(view, () => view.setSource(props.newSource));
    });

    return createElement(HOST_COMPONENT_NAME, props);
}

import { useCallback, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { createDocumentAttribution } from '../../src/device/webView/documentAttribution';
import { createMessageParser } from '../../src/device/webView/messageParser';
import { createArticleScript, createCommandScript, createPageScript } from '../../src/device/webView/pageScript';
import type { PageEvent, PageViewProps } from '../../src/types/page';
import type { BrowserClient, PageConnection } from '../browserClient';
import type { PageAction, PageOutput } from '../protocol.mts';
import { PageCanvas, type PageCanvasHandle } from './PageCanvas';

interface RemotePageViewProps extends PageViewProps {
    client: BrowserClient;
}

export function RemotePageView({
    ref,
    client,
    request,
    initialConfig,
    isDesktopSite,
    shouldAllowNavigation,
    onEvent,
}: RemotePageViewProps) {
    const canvasRef = useRef<PageCanvasHandle>(null);
    const connectionRef = useRef<PageConnection>(null);
    const wasDesktopSiteRef = useRef(isDesktopSite);
    const [isLoading, setIsLoading] = useState(true);
    const [committedUrl, setCommittedUrl] = useState<string>();
    const [unavailableReason, setUnavailableReason] = useState<string>();
    const [attributeDocument] = useState(createDocumentAttribution);
    const [messageParser] = useState(createMessageParser);
    const script = createPageScript(initialConfig);

    const sendAction = useCallback((action: PageAction) => connectionRef.current?.sendAction(action), []);

    function resolveNavigation(url: string, requestId: string | null) {
        const isAllowed = shouldAllowNavigation(url);
        if (requestId === null) {
            return;
        }
        sendAction({ type: 'resolveNavigation', requestId, isAllowed });
        if (isAllowed) {
            setIsLoading(true);
            onEvent({ type: 'loadStart', url });
        }
    }

    function handleEvent(event: PageEvent) {
        if (event.type === 'commit') {
            setCommittedUrl(event.url);
        } else if (event.type === 'loadEnd') {
            setIsLoading(false);
        }
        onEvent(event.type === 'commit' ? { ...event, url: attributeDocument(event.url) } : event);
    }

    const handleOutput = useEffectEvent((output: PageOutput) => {
        switch (output.type) {
            case 'frame':
                canvasRef.current?.drawFrame(output.jpegBase64);
                break;
            case 'event':
                handleEvent(output.event);
                break;
            case 'postMessage': {
                const event = messageParser.parseData(output.data);
                if (event) {
                    onEvent(event);
                }
                break;
            }
            case 'navigationRequest':
                resolveNavigation(output.url, output.requestId);
                break;
            case 'unavailable':
                setUnavailableReason(output.reason);
                break;
        }
    });

    const openPage = useEffectEvent(() => client.openPage(script, output => handleOutput(output)));

    useEffect(() => {
        const connection = openPage();
        connectionRef.current = connection;
        return connection.closePage;
    }, []);

    useEffect(() => {
        sendAction({ type: 'setPageScript', script });
    }, [sendAction, script]);

    useEffect(() => {
        sendAction({ type: 'setDesktopSite', isDesktopSite });
        if (wasDesktopSiteRef.current !== isDesktopSite) {
            wasDesktopSiteRef.current = isDesktopSite;
            sendAction({ type: 'reload' });
        }
    }, [sendAction, isDesktopSite]);

    useEffect(() => {
        sendAction({ type: 'navigate', url: request.url });
    }, [sendAction, request.id, request.url]);

    useImperativeHandle(
        ref,
        () => ({
            goBack: () => sendAction({ type: 'traverseHistory', offset: -1 }),
            goForward: () => sendAction({ type: 'traverseHistory', offset: 1 }),
            reloadPage: () => sendAction({ type: 'reload' }),
            stopLoading: () => sendAction({ type: 'stop' }),
            sendCommand: command => sendAction({ type: 'runScript', script: createCommandScript(command) }),
            requestArticle() {
                messageParser.expectArticle();
                sendAction({ type: 'runScript', script: createArticleScript() });
            },
            // The preview opens a tab for `window.open`, so it never has a popup.
            closePopup: () => {},
        }),
        [sendAction, messageParser],
    );

    if (unavailableReason) {
        return (
            <div className="page-unavailable" role="alert">
                <strong>The preview can’t show pages</strong>
                {unavailableReason}
            </div>
        );
    }
    return <PageCanvas ref={canvasRef} loadedUrl={isLoading ? undefined : committedUrl} onAction={sendAction} />;
}

import { useEffect, useImperativeHandle, useRef } from 'react';
import type { KeyboardEvent, MouseEvent, PointerEvent, Ref } from 'react';
import type { PageAction, TouchAction } from '../protocol.mts';

export interface PageCanvasHandle {
    drawFrame(jpegBase64: string): void;
}

interface PageCanvasProps {
    ref: Ref<PageCanvasHandle>;
    /** Exposed as an attribute, because tests cannot query the remote page. */
    loadedUrl: string | undefined;
    onAction(action: PageAction): void;
}

const EDITING_KEY_PATTERN = /^(Enter|Backspace|Delete|Escape|Home|End|Page(Up|Down)|Arrow\w+)$/;

const getPoint = ({ nativeEvent }: MouseEvent) => ({ x: nativeEvent.offsetX, y: nativeEvent.offsetY });

/** Streams the page at the canvas's size, and only while its tab is visible. */
function observeViewport(canvas: HTMLCanvasElement, onAction: (action: PageAction) => void) {
    let previousActionJson = '';

    function reportViewport() {
        const { clientWidth: width, clientHeight: height } = canvas;
        const isVisible = width > 0 && height > 0 && !canvas.closest('[aria-hidden="true"]');
        const action: PageAction = isVisible ? { type: 'show', width, height } : { type: 'hide' };
        if (JSON.stringify(action) !== previousActionJson) {
            previousActionJson = JSON.stringify(action);
            onAction(action);
        }
    }

    const resizeObserver = new ResizeObserver(reportViewport);
    const mutationObserver = new MutationObserver(reportViewport);
    resizeObserver.observe(canvas);
    mutationObserver.observe(document.body, { subtree: true, attributeFilter: ['aria-hidden'] });
    return () => {
        resizeObserver.disconnect();
        mutationObserver.disconnect();
    };
}

export function PageCanvas({ ref, loadedUrl, onAction }: PageCanvasProps) {
    const canvasRef = useRef<HTMLCanvasElement>(null);

    useEffect(() => (canvasRef.current ? observeViewport(canvasRef.current, onAction) : undefined), [onAction]);

    useImperativeHandle(ref, () => {
        let frameCount = 0;
        let drawnFrameIndex = -1;
        return {
            drawFrame(jpegBase64) {
                const frameIndex = frameCount++;
                const image = new Image();
                image.src = `data:image/jpeg;base64,${jpegBase64}`;
                image.onload = () => {
                    const canvas = canvasRef.current;
                    // Images can finish loading out of order.
                    if (canvas && frameIndex > drawnFrameIndex) {
                        drawnFrameIndex = frameIndex;
                        canvas.width = image.width;
                        canvas.height = image.height;
                        canvas.getContext('2d')?.drawImage(image, 0, 0);
                    }
                };
            },
        };
    }, []);

    function startTouch(event: PointerEvent) {
        if (event.button === 0) {
            event.currentTarget.setPointerCapture(event.pointerId);
            sendTouch(event, 'touchStart');
        }
    }

    function sendTouch(event: PointerEvent, phase: TouchAction['phase']) {
        if (event.currentTarget.hasPointerCapture(event.pointerId)) {
            onAction({ type: 'touch', phase, timestampMs: event.timeStamp, ...getPoint(event) });
        }
    }

    function handleKeyDown(event: KeyboardEvent) {
        const isShortcut = event.ctrlKey || event.metaKey;
        if (EDITING_KEY_PATTERN.test(event.key)) {
            onAction({ type: 'pressKey', key: event.key });
        } else if (isShortcut && event.key === 'a') {
            onAction({ type: 'pressKey', key: 'ControlOrMeta+a' });
        } else if (!isShortcut && event.key.length === 1) {
            onAction({ type: 'typeText', text: event.key });
        } else {
            return;
        }
        event.preventDefault();
    }

    return (
        <canvas
            ref={canvasRef}
            className="page-canvas"
            data-loaded-url={loadedUrl}
            tabIndex={0}
            onPointerDown={startTouch}
            onPointerMove={event => sendTouch(event, 'touchMove')}
            onPointerUp={event => sendTouch(event, 'touchEnd')}
            onPointerCancel={event => sendTouch(event, 'touchCancel')}
            // The canvas's own context menu would cancel a long press.
            onContextMenu={event => event.preventDefault()}
            onWheel={event =>
                onAction({ type: 'wheel', deltaX: event.deltaX, deltaY: event.deltaY, ...getPoint(event) })
            }
            onKeyDown={handleKeyDown}
            onPaste={event => onAction({ type: 'typeText', text: event.clipboardData.getData('text') })}
        />
    );
}

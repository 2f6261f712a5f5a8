import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import { isFragmentLink } from '../../src/device/webView/pageUrls';
import type { ReaderViewProps } from '../../src/types/reader';

// Created in the preview's own document, because the reader document may load no font.
const FONT_FACES = Object.entries({ 400: 'Regular', 600: 'SemiBold', 700: 'Bold' }).map(([weight, name]) => {
    const fontUrl = new URL(`../../assets/fonts/Inter-${name}.ttf`, import.meta.url);
    return new FontFace('Inter', `url("${fontUrl}")`, { weight });
});
const FRAME_STYLE = { flex: 1, minHeight: 0, border: 0 };

/** The sandbox runs no script. `allow-same-origin` lets this component write the document and intercept its links. */
export function PreviewReaderView({ html, url, onOpenLink }: ReaderViewProps) {
    const frameRef = useRef<HTMLIFrameElement>(null);
    const scrollFractionRef = useRef(0);

    const handleClick = useEffectEvent((event: MouseEvent) => {
        const link = (event.target as Element).closest<HTMLAnchorElement>('a[href]');
        if (!link) {
            return;
        }
        event.preventDefault();
        if (isFragmentLink(link.href, url)) {
            const { location } = link.ownerDocument;
            location.replace(new URL(link.hash || '#', location.href));
        } else {
            onOpenLink(link.href);
        }
    });

    useLayoutEffect(() => {
        const frameDocument = frameRef.current?.contentDocument;
        if (!frameDocument) {
            return;
        }
        // With `srcDoc`, links could not be intercepted until every image has loaded.
        frameDocument.write(html);
        frameDocument.close();
        FONT_FACES.forEach(face => frameDocument.fonts.add(face));
        const root = frameDocument.documentElement;
        root.scrollTop = scrollFractionRef.current * root.scrollHeight;
        frameDocument.addEventListener('click', event => handleClick(event));
        frameDocument.addEventListener('scroll', () => {
            scrollFractionRef.current = root.scrollTop / root.scrollHeight;
        });
    }, [html]);

    return <iframe key={html} ref={frameRef} style={FRAME_STYLE} title="Article" sandbox="allow-same-origin" />;
}

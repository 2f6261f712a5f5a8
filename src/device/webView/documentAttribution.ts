import { BLANK_URL, getScheme, parseHttpUrl, removeFragment } from '../../utils/url';
import { isHttpUrl, isSameOrigin } from './pageUrls';

export type AttributeDocument = (documentUrl: string) => string;

/**
 * Returns a function that takes the URL of each commit of one view, and returns the URL to show and count for it.
 * A blob: document stands for the page that created it. Any other one without an http(s) URL is BLANK_URL.
 */
export function createDocumentAttribution(): AttributeDocument {
    const pageUrlsByBlobUrl = new Map<string, string>();
    let lastHttpUrl = '';

    return documentUrl => {
        if (isHttpUrl(documentUrl)) {
            lastHttpUrl = documentUrl;
            return documentUrl;
        }
        const origin = getScheme(documentUrl) === 'blob' && parseHttpUrl(documentUrl.slice('blob:'.length))?.origin;
        if (!origin) {
            return BLANK_URL;
        }
        const blobUrl = removeFragment(documentUrl);
        const pageUrl =
            pageUrlsByBlobUrl.get(blobUrl) ?? (isSameOrigin(origin, lastHttpUrl) ? lastHttpUrl : `${origin}/`);
        pageUrlsByBlobUrl.set(blobUrl, pageUrl);
        return pageUrl;
    };
}

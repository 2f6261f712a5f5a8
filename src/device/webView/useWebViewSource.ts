import { useState } from 'react';
import type { PageRequest } from '../../types/page';

interface SourceOverride {
    requestId: number;
    url: string;
    loadCount: number;
}

/** Returns the `source` prop for `request`, and `loadUrl`, which overrides it until the next request. */
export function useWebViewSource(request: PageRequest) {
    const [override, setOverride] = useState<SourceOverride | null>(null);
    const { url, loadCount } = override?.requestId === request.id ? override : { url: request.url, loadCount: 0 };

    function loadUrl(nextUrl: string) {
        setOverride({ requestId: request.id, url: nextUrl, loadCount: loadCount + 1 });
    }

    // An unchanged `source` loads nothing. `baseUrl` makes it differ, and is unused without `html`.
    return { source: { uri: url, baseUrl: `${request.id}-${loadCount}` }, loadUrl };
}

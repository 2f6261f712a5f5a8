import type { WebViewError } from 'react-native-webview/lib/WebViewTypes';
import type { PageError } from '../../types/page';

/** Keyed by the ERROR_* constants of android.webkit.WebViewClient. */
const ANDROID_ERROR_KINDS: Record<number, PageError['kind']> = {
    [-2]: 'dns',
    [-6]: 'connection',
    [-7]: 'connection',
    [-8]: 'timeout',
    [-11]: 'certificate',
};

/** The constants of android.net.http.SslError, indexed by value. */
const ANDROID_SSL_ERROR_NAMES = [
    'SSL_NOTYETVALID',
    'SSL_EXPIRED',
    'SSL_IDMISMATCH',
    'SSL_UNTRUSTED',
    'SSL_DATE_INVALID',
    'SSL_INVALID',
];

/** Keyed by the codes of NSURLErrorDomain. */
const IOS_ERROR_KINDS: Record<number, PageError['kind']> = {
    [-1001]: 'timeout',
    [-1003]: 'dns',
    [-1004]: 'connection',
    [-1005]: 'connection',
    [-1006]: 'dns',
    [-1009]: 'offline',
    [-1018]: 'offline',
    [-1020]: 'offline',
    [-1200]: 'certificate',
    [-1201]: 'certificate',
    [-1202]: 'certificate',
    [-1203]: 'certificate',
    [-1204]: 'certificate',
};

/** SslError codes start at 0; WebViewClient codes are negative. */
export function isAndroidSslError(error: WebViewError): boolean {
    return error.code >= 0;
}

export function convertAndroidError(error: WebViewError): PageError {
    if (isAndroidSslError(error)) {
        return { kind: 'certificate', code: ANDROID_SSL_ERROR_NAMES[error.code] ?? String(error.code) };
    }
    const code = /ERR_\w+/.exec(error.description)?.[0] ?? String(error.code);
    // Being offline has the same numeric code as a DNS failure.
    if (code === 'ERR_INTERNET_DISCONNECTED') {
        return { kind: 'offline', code };
    }
    return { kind: ANDROID_ERROR_KINDS[error.code] ?? 'unknown', code };
}

export function convertIosError({ domain, code }: WebViewError): PageError {
    const kind = domain === 'NSURLErrorDomain' ? IOS_ERROR_KINDS[code] : undefined;
    return { kind: kind ?? 'unknown', code: `${domain} ${code}` };
}

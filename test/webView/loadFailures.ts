export type LoadFailure = 'offline' | 'dns' | 'connection' | 'timeout' | 'certificate';

export const ANDROID_ERRORS: Record<LoadFailure, { code: number; description: string }> = {
    offline: { code: -2, description: 'net::ERR_INTERNET_DISCONNECTED' },
    dns: { code: -2, description: 'net::ERR_NAME_NOT_RESOLVED' },
    connection: { code: -6, description: 'net::ERR_CONNECTION_REFUSED' },
    timeout: { code: -8, description: 'net::ERR_TIMED_OUT' },
    certificate: { code: 3, description: 'SSL error: The certificate authority is not trusted' },
};

export const IOS_ERROR_CODES: Record<LoadFailure, number> = {
    offline: -1009,
    dns: -1003,
    connection: -1004,
    timeout: -1001,
    certificate: -1202,
};

interface KnownApp {
    /** The site whose content the app shows. */
    domain: string;
    schemes: string[];
    /** Android application IDs. */
    packageNames: string[];
}

export const KNOWN_APPS: KnownApp[] = [
    {
        domain: 'youtube.com',
        schemes: ['youtube', 'vnd.youtube', 'vnd.youtube.launch'],
        packageNames: ['com.google.android.youtube'],
    },
    {
        domain: 'instagram.com',
        schemes: ['instagram', 'instagram-stories', 'instagram-reels'],
        packageNames: ['com.instagram.android', 'com.instagram.lite'],
    },
    {
        domain: 'tiktok.com',
        schemes: ['tiktok', 'musically', 'snssdk1233', 'snssdk1180', 'snssdk1340'],
        packageNames: ['com.zhiliaoapp.musically', 'com.zhiliaoapp.musically.go', 'com.ss.android.ugc.trill'],
    },
    { domain: 'reddit.com', schemes: ['reddit'], packageNames: ['com.reddit.frontpage'] },
    { domain: 'x.com', schemes: ['twitter', 'x'], packageNames: ['com.twitter.android'] },
    {
        domain: 'facebook.com',
        schemes: ['fb', 'facebook', 'fblite'],
        packageNames: ['com.facebook.katana', 'com.facebook.lite'],
    },
    { domain: 'twitch.tv', schemes: ['twitch'], packageNames: ['tv.twitch.android.app'] },
    { domain: 'netflix.com', schemes: ['nflx', 'netflix'], packageNames: ['com.netflix.mediaclient'] },
    { domain: 'pinterest.com', schemes: ['pinterest'], packageNames: ['com.pinterest'] },
    { domain: 'linkedin.com', schemes: ['linkedin', 'voyager'], packageNames: ['com.linkedin.android'] },
    { domain: 'snapchat.com', schemes: ['snapchat'], packageNames: ['com.snapchat.android'] },
    { domain: 'threads.com', schemes: ['barcelona', 'threads'], packageNames: ['com.instagram.barcelona'] },
];

/** The schemes of other browsers, each with the web scheme of a wrapped address that names none. */
export const BROWSER_SCHEMES = new Map<string, 'http' | 'https'>([
    ['brave', 'https'],
    ['com-apple-mobilesafari-tab', 'https'],
    ['ddgquicklink', 'https'],
    ['firefox', 'https'],
    ['firefox-focus', 'https'],
    ['firefox-klar', 'https'],
    ['googlechrome', 'http'],
    ['googlechrome-x-callback', 'https'],
    ['googlechromes', 'https'],
    ['microsoft-edge', 'https'],
    ['microsoft-edge-http', 'http'],
    ['microsoft-edge-https', 'https'],
    ['opera-http', 'http'],
    ['opera-https', 'https'],
    ['orion', 'https'],
    ['samsunginternet', 'https'],
    ['touch-http', 'http'],
    ['touch-https', 'https'],
    ['vivaldi', 'https'],
    ['x-safari-http', 'http'],
    ['x-safari-https', 'https'],
]);

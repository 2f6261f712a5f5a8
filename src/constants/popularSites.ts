/** Sites that people commonly limit, offered as one-tap suggestions. */
export const POPULAR_SITES = [
    { name: 'YouTube', domain: 'youtube.com' },
    { name: 'Instagram', domain: 'instagram.com' },
    { name: 'TikTok', domain: 'tiktok.com' },
    { name: 'Reddit', domain: 'reddit.com' },
    { name: 'X', domain: 'x.com' },
    { name: 'Facebook', domain: 'facebook.com' },
    { name: 'Twitch', domain: 'twitch.tv' },
    { name: 'Netflix', domain: 'netflix.com' },
    { name: 'Pinterest', domain: 'pinterest.com' },
];

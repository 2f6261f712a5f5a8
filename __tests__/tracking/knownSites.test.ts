import { compileRules } from '../../src/tracking/siteRules';
import { listAllowableOptions, listSectionOptions } from '../../src/utils/sectionOptions';

/** Matches `address` against a limit and a distracting mark, both on `domain`. */
function matchAddress(address, domain) {
    const patterns = [{ domain, pathPrefix: null }];
    return compileRules(patterns, patterns, []).matchUrl(`https://${address}`);
}

it.each([
    ['youtube.com', ['youtube.com', 'youtube.com/shorts']],
    ['instagram.com', ['instagram.com', 'instagram.com/reels', 'instagram.com/explore']],
    ['facebook.com', ['facebook.com', 'facebook.com/reel']],
    ['x.com', ['x.com', 'x.com/home', 'x.com/explore']],
    ['reddit.com', ['reddit.com', 'reddit.com/r/popular']],
    ['linkedin.com', ['linkedin.com', 'linkedin.com/feed']],
    ['snapchat.com', ['snapchat.com', 'snapchat.com/spotlight']],
    ['tiktok.com', []],
    ['example.com', []],
])('offers a limit on %s the patterns %j', (domain, expectedPatterns) => {
    expect(listSectionOptions(domain).map(({ value }) => value)).toEqual(expectedPatterns);
});

it('offers music and messages as always allowed', () => {
    expect(listAllowableOptions([]).map(({ value }) => value)).toEqual([
        'music.youtube.com',
        'instagram.com/direct',
        'tiktok.com/inbox',
        'x.com/i/chat',
        'facebook.com/messages',
        'linkedin.com/messaging',
    ]);
});

it.each([
    ['www.youtube-nocookie.com', 'youtube.com', true],
    ['youtu.be', 'youtube.com', true],
    ['instagr.am', 'instagram.com', true],
    ['fb.com', 'facebook.com', true],
    ['fb.watch', 'facebook.com', true],
    ['twitter.com', 'x.com', true],
    ['redd.it', 'reddit.com', true],
    ['pinterest.de', 'pinterest.com', true],
    ['pinterest.com.au', 'pinterest.com', true],
    ['threads.net', 'threads.com', true],
    ['nottwitter.com', 'x.com', false],
    ['twitter.com.example.org', 'x.com', false],
])('whether %s is an alias of %s is %s', (host, domain, isExpected) => {
    expect(matchAddress(host, domain).isDistracting).toBe(isExpected);
});

it.each([
    ['accounts.youtube.com', 'youtube.com'],
    ['instagram.com/accounts/login', 'instagram.com'],
    ['m.facebook.com/login', 'facebook.com'],
    ['facebook.com/login.php?next=1', 'facebook.com'],
    ['facebook.com/dialog/oauth', 'facebook.com'],
    ['x.com/i/flow/login', 'x.com'],
    ['twitter.com/i/oauth2/authorize', 'x.com'],
    ['linkedin.com/oauth/v2/authorization', 'linkedin.com'],
])('exempts the sign-in address %s from the rules of %s', (address, domain) => {
    expect(matchAddress(address, domain)).toMatchObject({ isAllowed: true, isDistracting: false, limitIndexes: [] });
});

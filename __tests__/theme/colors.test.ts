import { ACCENT_LABELS } from '../../src/constants/labels';
import { getColors, getTint } from '../../src/theme/colors';

// The WCAG 2 level AA threshold for text of normal size.
const MIN_CONTRAST_RATIO = 4.5;

const SCHEMES = ['dark', 'light'];
const SURFACE_ROLES = ['background', 'surface', 'surfaceVariant'];
const BADGE_ROLES = ['accent', 'danger', 'warningText', 'success'];

function listPairs(firstValues, secondValues) {
    return firstValues.flatMap(first => secondValues.map(second => [first, second]));
}

/** The channels of #RRGGBB or #RRGGBBAA, each from 0 to 1. */
function parseColor(color) {
    return color.match(/[\dA-F]{2}/gi).map(channel => parseInt(channel, 16) / 255);
}

function blendTint(color, surfaceColor) {
    const tint = parseColor(getTint(color));
    const alpha = tint[3];
    return parseColor(surfaceColor).map((channel, index) => tint[index] * alpha + channel * (1 - alpha));
}

function getLuminance(channels) {
    const [red, green, blue] = channels.map(channel =>
        channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textChannels, surfaceChannels) {
    const luminances = [textChannels, surfaceChannels].map(getLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function getTintContrastRatio(color, surfaceColor) {
    return getContrastRatio(parseColor(color), blendTint(color, surfaceColor));
}

it('computes the reference ratio of #767676 on white', () => {
    expect(getContrastRatio(parseColor('#767676'), parseColor('#FFFFFF'))).toBeCloseTo(4.54);
});

describe.each(listPairs(SCHEMES, Object.keys(ACCENT_LABELS)))('%s scheme, %s accent', (scheme, accent) => {
    const colors = getColors(scheme, accent);

    it.each([
        ...listPairs(['text', 'textSecondary', ...BADGE_ROLES], SURFACE_ROLES),
        ['textOnAccent', 'accent'],
        ['textOnAccent', 'danger'],
    ])('%s is readable on %s', (textRole, surfaceRole) => {
        const ratio = getContrastRatio(parseColor(colors[textRole]), parseColor(colors[surfaceRole]));

        expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    });

    // Badges are drawn on cards; a selected chip is also drawn on the screen's background.
    it.each([...listPairs(BADGE_ROLES, ['surface']), ['accent', 'background']])(
        '%s is readable on its own tint over %s',
        (textRole, surfaceRole) => {
            const ratio = getTintContrastRatio(colors[textRole], colors[surfaceRole]);

            expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
        },
    );
});

describe.each(listPairs(SCHEMES, ['background', 'surface']))('%s scheme, avatar over %s', (scheme, surfaceRole) => {
    const colors = getColors(scheme, 'blue');

    it.each(colors.seriesText)('%s is readable on its own tint', color => {
        expect(getTintContrastRatio(color, colors[surfaceRole])).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    });
});

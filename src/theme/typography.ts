import type { TextStyle } from 'react-native';

export const FONT_FAMILY = 'Inter';

export const TEXT_STYLES = {
    overline: { fontSize: 11, lineHeight: 14, fontWeight: '600', letterSpacing: 0.8, textTransform: 'uppercase' },
    footnote: { fontSize: 11, lineHeight: 14, fontWeight: '400' },
    caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
    body: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
    headline: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
    title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.4 },
    display: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.8 },
    hero: { fontSize: 44, lineHeight: 50, fontWeight: '700', letterSpacing: -1.4 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Large headings grow less with the system text size than body text does, as they do in the OS itself. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
    overline: 2,
    footnote: 2,
    caption: 2,
    body: 2,
    headline: 2,
    title: 1.5,
    display: 1.25,
    hero: 1.1,
};

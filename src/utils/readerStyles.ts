import type { ReaderAppearance } from '../types/reader';

/** Sizes are relative to `textSize`. The title grows more slowly, as the app's own headings do. */
export function createReaderStyles({ colors, textSize, isGrayscale }: ReaderAppearance): string {
    return `
html {
    background: ${colors.background};
    color: ${colors.text};
    font: ${textSize}px/1.6 Inter, system-ui, sans-serif;
    filter: ${isGrayscale ? 'grayscale(1)' : 'none'};
    overflow-wrap: break-word;
    -webkit-text-size-adjust: 100%;
}
body { max-width: 36rem; margin: 0 auto; padding: 12px 22px 96px; }

body > header { margin-bottom: 16px; }
body > header p { margin: 0; color: ${colors.textSecondary}; line-height: 1.35; }
body > header h1 { margin: 8px 0; font-size: calc(10px + 1rem); line-height: 1.15; letter-spacing: -0.025em; }
.site-name { font-size: max(11px, 0.6rem); font-weight: 600; letter-spacing: 0.07em; text-transform: uppercase; }
.byline { font-size: max(13px, 0.78rem); }

h1, h2, h3, h4, h5, h6 { margin: 1.5rem 0 0.5rem; font-size: 1rem; line-height: 1.25; letter-spacing: -0.015em; }
h1, h2 { font-size: 1.22rem; }
h3 { font-size: 1.1rem; }
p, ul, ol, dl, details { margin: 0.85rem 0; }
ul, ol { padding-inline-start: 1.5em; }
li, li > p, li > ul, li > ol { margin: 0.3rem 0; }
dt, summary, b, strong, th { font-weight: 600; }
dd { margin-inline-start: 1em; }
sub, sup { line-height: 0; }
a[href] { color: ${colors.accent}; text-decoration-thickness: 1px; text-underline-offset: 0.18em; -webkit-touch-callout: none; }
mark { background: ${colors.border}; color: inherit; }
hr { margin: 1.5rem 0; border: 0; border-top: 1px solid ${colors.border}; }
blockquote {
    margin: 1rem 0;
    padding-inline-start: 16px;
    border-inline-start: 3px solid ${colors.accent};
    color: ${colors.textSecondary};
}

img { max-width: 100%; height: auto; border-radius: min(10px, 5%); vertical-align: middle; }
figure { margin: 1rem 0; }
figure img { display: block; margin: 0 auto; }
figcaption, caption { padding-top: 8px; color: ${colors.textSecondary}; font-size: max(13px, 0.75rem); line-height: 1.4; }
figcaption p { margin: 0; }

code, kbd, samp, pre { font-family: ui-monospace, Menlo, monospace; font-size: 0.82rem; }
code, kbd, samp { padding: 0.1em 0.35em; border-radius: 6px; background: ${colors.surfaceVariant}; }
pre {
    margin: 1rem 0;
    padding: 12px 14px;
    border: 1px solid ${colors.border};
    border-radius: 10px;
    background: ${colors.surfaceVariant};
    line-height: 1.5;
    direction: ltr;
    overflow-x: auto;
    tab-size: 4;
}
pre code { padding: 0; background: none; }

table { display: block; margin: 1rem 0; border-collapse: collapse; font-size: 0.85rem; line-height: 1.4; overflow-x: auto; }
caption, th, td { text-align: start; }
th, td {
    padding-block: 8px;
    padding-inline: 0 20px;
    border-bottom: 1px solid ${colors.border};
    font-variant-numeric: tabular-nums;
    vertical-align: top;
}
/* A table of four or more columns scrolls instead of wrapping after every word. */
tr > :first-child:nth-last-child(n + 4) ~ td { min-width: 6em; }
th > p, td > p { margin: 0; }
`;
}

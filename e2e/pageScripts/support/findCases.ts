// The find tests of both engines. A case searches for "tea" unless it has a `query`.
import type { Color } from './pixels';

export const MATCH_COLOR: Color = [255, 224, 102];
export const CURRENT_MATCH_COLOR: Color = [194, 65, 12];
export const CURRENT_MATCH_EXPRESSION = `String([...CSS.highlights.get('awhile-current-match')])`;

const HIDDEN_TEXT = `<p hidden>tea</p><p style="visibility: hidden">tea</p><script>'tea'</script>
    <video>tea</video><canvas>tea</canvas><noscript>tea</noscript><svg><title>tea</title><desc>tea</desc></svg>`;
const SPACER = '<div style="height: 2000px"></div>';

function createDrawer(style: string): string {
    return `<nav style="top: 0; width: 200px; ${style}"><p>tea</p></nav>`;
}

export const COUNT_CASES = [
    { name: 'ignores case', html: 'Café CAFÉ café', query: 'cAfé', matchCount: 3 },
    { name: 'ignores accents in the page', html: 'café cafe\u0301 cafe', query: 'cafe', matchCount: 3 },
    { name: 'ignores accents in the query', html: 'cafe', query: 'café', matchCount: 1 },
    { name: 'ignores the style of an apostrophe', html: "don’t don't", query: "don't", matchCount: 2 },
    { name: 'ignores the style of quotation marks', html: '"tea" „tea“ «tea»', query: '“tea”', matchCount: 3 },
    { name: 'ignores soft hyphens', html: 'tea&shy;pot tea<wbr>pot', query: 'teapot', matchCount: 2 },
    { name: 'ignores spaces around the query', html: 'tea, tea', query: ' tea ', matchCount: 2 },
    { name: 'matches any whitespace with a space', html: 'a&nbsp;b a<br>b', query: 'a b', matchCount: 2 },
    { name: 'does not match part of a Hangul syllable', html: '하 한', query: '하', matchCount: 1 },
    { name: 'finds nothing for an invisible query', html: 'tea&shy;pot', query: '\u00ad', matchCount: 0 },
    { name: 'treats a pattern as text', html: 'a.c abc a-c', query: 'a.c', matchCount: 1 },
    { name: 'accepts an invalid pattern', html: 'x([\\y', query: '([\\', matchCount: 1 },
    { name: 'matches across inline elements', html: 'green\n  <b>t</b>ea', query: 'green tea', matchCount: 1 },
    { name: 'does not match across blocks', html: '<p>te</p><p>a</p>te<br>a', matchCount: 0 },
    { name: 'counts more than 1,000 matches', html: 'tea '.repeat(1120), matchCount: 1120 },
    { name: 'counts a page of 20,000 elements', html: '<p>t<b>ea</b></p>'.repeat(10_000), matchCount: 10_000 },
    { name: 'does not match across a frame', html: 'te<iframe></iframe>a', matchCount: 0 },
    { name: 'skips hidden text', html: `<p>tea</p>${HIDDEN_TEXT}`, matchCount: 1 },
    { name: 'matches across inline elements in closed details', html: '<details><p><b>t</b>ea', matchCount: 1 },
    { name: 'does not match across blocks in closed details', html: '<details><p>te</p><p>a</p>', matchCount: 0 },
    { name: 'counts the page and its frames', html: 'tea<iframe srcdoc="tea tea"></iframe>', matchCount: 3 },
];

/** The only "tea" in each document is one that the user cannot see. */
export const UNREACHABLE_DOCUMENTS = {
    'a drawer left of the screen': createDrawer('position: fixed; left: 0; transform: translateX(-100%)'),
    'a drawer right of the screen': createDrawer('position: fixed; left: 100%'),
    'a sheet below the screen': createDrawer('position: fixed; top: 100%') + SPACER,
    'a drawer before the scroll origin': createDrawer('position: absolute; left: -9999px'),
    'a drawer of a right-to-left page': `<html dir="rtl">${createDrawer('position: absolute; right: -200px')}`,
    'a drawer that the body clips': `<body style="overflow-x: hidden">${createDrawer('position: absolute; left: 100%')}`,
    'a transparent menu': createDrawer('position: absolute; opacity: 0'),
    'a collapsed menu': createDrawer('max-height: 0; overflow: hidden'),
    'a label for screen readers': createDrawer('position: absolute; width: 1px; height: 1px; overflow: hidden'),
    'hidden text in closed details': '<details><p hidden>tea</p><p style="display: none">tea</p></details>',
    'closed details that are invisible': '<details style="visibility: hidden"><p>tea</p></details>',
    'a hidden frame': '<iframe srcdoc="tea" style="visibility: hidden"></iframe>',
};

/** Each document has one "tea" that find must bring on screen. */
export const REACHABLE_DOCUMENTS = {
    'in a closed shadow root': `<p></p>
        <script>document.querySelector('p').attachShadow({ mode: 'closed' }).innerHTML = '<b>tea</b>'</script>`,
    'near the end of a tall element': `<pre>${'\n'.repeat(300)}tea${'\n'.repeat(50)}</pre>`,
    'in a scroll container': '<div style="height: 99px; overflow: auto"><p style="margin: 900px">tea</p></div>',
    'in a body that scrolls': `<style>html, body { height: 100%; overflow: auto }</style><p style="margin: 900px 0">tea`,
    'at the start of a scrolled body': `<style>html, body { height: 100%; overflow: auto }</style>
        <p style="overflow: hidden">tea</p>${SPACER}<script>document.body.scrollTop = 900</script>`,
    'at the end of an open drawer': `<nav style="position: fixed; inset: 0; overflow: auto">
        ${SPACER}<p style="overflow: hidden">tea</p></nav>`,
    'at the start of a reversed list': `<div style="display: flex; flex-direction: column-reverse; height: 99px;
        overflow: auto"><div><p style="overflow: hidden">tea</p>${SPACER}</div></div>`,
    'in a menu that overflows an empty parent': `<div style="position: absolute; top: 0; left: 0">
        <p style="position: absolute">tea</p></div>`,
    'in nested closed details': `${SPACER}<details><details><pre style="overflow: auto">tea</pre></details></details>`,
    'in a same-origin frame': `${SPACER}<iframe srcdoc='${SPACER}<p>tea</p>${SPACER}'></iframe>${SPACER}`,
    'under a sticky header': `<header style="position: sticky; top: 0; height: 80px; background: white"></header>
        ${SPACER}<p>tea</p>${SPACER}<script>document.querySelector('p').scrollIntoView()</script>`,
    'under a header that covers the center': `${SPACER}<p>tea</p>${SPACER}
        <header style="position: fixed; inset: 0 0 35%; background: white"></header>`,
    'under the sticky header of a scroll container': `<div style="height: 200px; overflow: auto">
        <header style="position: sticky; top: 0; height: 50px; background: white"></header>
        ${SPACER}<p>tea</p>${SPACER}</div><script>document.querySelector('p').scrollIntoView()</script>`,
    'in a page that declares its own globals': `${SPACER}<p>tea</p><script>
        function Text() {} function Element() {} function Node() {} function Range() {} function Highlight() {}
        function getComputedStyle() {} function scrollBy() {}
        const CSS = 1, DOMRect = 1, MutationObserver = 1, ShadowRoot = 1;</script>`,
    'in a page that reassigns adoptedStyleSheets': '<p>tea</p><script>document.adoptedStyleSheets = []</script>',
    'in a page with highlight styles of its own': '<style>p::highlight(note) { color: gray }</style><p>tea</p>',
    'in an element that inherits no style': '<div style="all: initial"><p>tea</p></div>',
    'in a slot': '<div><template shadowrootmode="open"><p><slot></slot></p></template><b>tea</b></div>',
    'in a page with an element named "body"': '<img name="body">tea',
};

export const FRAMED_DOCUMENT = 'tea <iframe srcdoc="tea"></iframe>';

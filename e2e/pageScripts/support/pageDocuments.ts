// Fixtures for both engines: links, text fields, history changes and name collisions.

/** Covers the top left 300 by 100 px. */
export function createLink(href: string, content = 'Alpine \n trip'): string {
    return `<a href="${href}" style="position: fixed; top: 0; left: 0; width: 300px; font: 40px/100px serif">${content}</a>`;
}

export function createClosedShadowHost(html: string): string {
    return `<div></div><script>
        var root = document.querySelector('div').attachShadow({ mode: 'closed' });
        root.innerHTML = ${JSON.stringify(html)};
    </script>`;
}

/** Each row has a name, a script, and the `kind` and the URL's suffix of the change that it ends with. */
export const HISTORY_CHANGES = [
    ['pushState', `history.pushState(null, '', '/post')`, 'push', '/post'],
    ['replaceState', `history.replaceState(null, '', '/map?z=2')`, 'replace', '/map?z=2'],
    ['a fragment link', `document.querySelector('a').click()`, 'push', '#end'],
    ['an assignment to location.hash', `location.hash = 'top'`, 'push', '#top'],
    [
        'Back',
        `history.pushState(null, '', '/first'); history.pushState(null, '', '/second'); history.back()`,
        'traverse',
        '/first',
    ],
];

/** Shadows every member of `document` with an image, and every member of a form with a field. */
export function createClobberingForm(html: string): string {
    return `<form>${html}</form><script>{
        const form = document.forms[0];
        const createElements = (target, tag) => {
            let markup = '';
            for (const name in target) markup += '<' + tag + ' hidden name="' + name + '">';
            return markup;
        };
        form.insertAdjacentHTML('beforeend', createElements(form, 'input') + createElements(document, 'img'));
    }</script>`;
}

/** Leaves `Map`, `JSON` and `setTimeout` alone, without which the test drivers fail. */
export const GLOBAL_DECLARATIONS = `<script>
    function Text() {}
    function Image() {}
    function Element() {}
    function postMessage() {}
    function addEventListener() {}
    const CSS = null, Math = null, history = null, performance = null, setInterval = null;
    const getComputedStyle = null, requestAnimationFrame = null, HTMLElement = null, HTMLMediaElement = null;
</script>`;

export const NAMED_ELEMENTS_DOCUMENT = '<title>Inbox</title><img name="title"><img name="head"><img name="head">';
export const SET_TITLE_SCRIPT = `document.querySelector('title').textContent = 'Drafts'`;

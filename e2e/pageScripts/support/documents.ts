// Fixtures for both engines. Each media fixture starts by itself and assigns its source to `window.player`.

/** Has no inline style, so it is also red under a strict Content Security Policy. */
export const RED_SQUARE = '<svg width="100" height="100"><rect width="100" height="100" fill="red"/></svg>';

export const COLORED_DOCUMENTS = {
    'an image': RED_SQUARE,
    'the page background': '<body style="background: linear-gradient(red, blue)">Text</body>',
    'a modal dialog and its backdrop': `
        <style>::backdrop { background: blue }</style>
        <dialog>${RED_SQUARE}</dialog>
        <script>document.querySelector('dialog').showModal()</script>`,
    'a popover': `<div popover>${RED_SQUARE}</div><script>document.querySelector('div').showPopover()</script>`,
    'a dialog in a closed shadow root': `<div></div><script>
        const root = document.querySelector('div').attachShadow({ mode: 'closed' });
        root.innerHTML = '<dialog>${RED_SQUARE}</dialog>';
        root.firstChild.showModal();
    </script>`,
    'a popover in an open shadow root': `<div></div><script>
        const root = document.querySelector('div').attachShadow({ mode: 'open' });
        root.innerHTML = '<div popover>${RED_SQUARE}</div>';
        root.firstChild.showPopover();
    </script>`,
    'a page that rewrites the root style': `${RED_SQUARE}
        <script>onload = () => document.documentElement.setAttribute('style', 'filter: none !important')</script>`,
    'a page with an important root filter': `<style>html:root { filter: none !important }</style>${RED_SQUARE}`,
    'a dialog after adoptedStyleSheets is reassigned': `<dialog>${RED_SQUARE}</dialog><script>
        document.querySelector('dialog').showModal();
        onload = () => (document.adoptedStyleSheets = []);
    </script>`,
};

export const FULLSCREEN_BUTTON =
    '<button style="background: red" onclick="this.requestFullscreen()">Fullscreen</button>';

export const AUDIBLE_VIDEO = '<video id="player" src="/tone.wav" autoplay></video>';

export const MUTED_VIDEO = '<video id="player" src="/tone.wav" autoplay muted></video>';

export const OSCILLATOR = `<script>
    var player = new AudioContext();
    var oscillator = new OscillatorNode(player);
    oscillator.connect(player.destination);
    oscillator.start();
</script>`;

export const AUDIBLE_DOCUMENTS = {
    'a video element': AUDIBLE_VIDEO,
    'a video in an open shadow root': createShadowVideo('open'),
    'a video in a closed shadow root': createShadowVideo('closed'),
    'detached audio': `<script>var player = new Audio('/tone.wav'); player.play()</script>`,
    'detached autoplay audio': `<script>var player = new Audio('/tone.wav'); player.autoplay = true</script>`,
    'Web Audio': OSCILLATOR,
};

export const RESTARTING_DOCUMENTS = {
    'play() on pause': `${AUDIBLE_VIDEO}<script>player.onpause = () => player.play()</script>`,
    'play() from an interval': `${AUDIBLE_VIDEO}<script>setInterval(() => player.play(), 20)</script>`,
    'resume() from an interval': `${OSCILLATOR}<script>setInterval(() => player.resume(), 20)</script>`,
};

export function createFrame(url: string): string {
    return `<iframe src="${url}" allow="autoplay; fullscreen"></iframe>`;
}

function createShadowVideo(mode): string {
    return `<div></div><script>
        const root = document.querySelector('div').attachShadow({ mode: '${mode}' });
        root.innerHTML = '${AUDIBLE_VIDEO}';
        var player = root.firstChild;
    </script>`;
}

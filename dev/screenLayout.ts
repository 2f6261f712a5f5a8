const SCREEN_WIDTH = 390;
const SCREEN_HEIGHT = 844;
const FRAME_MARGIN = 24;

// Must equal the media query in styles/phone.css.
const framedQuery = matchMedia('(min-width: 760px) and (min-height: 500px)');

export function isScreenFramed(): boolean {
    return framedQuery.matches;
}

export function subscribeToFraming(listener: () => void): () => void {
    framedQuery.addEventListener('change', listener);
    return () => framedQuery.removeEventListener('change', listener);
}

function fitFrameToWindow() {
    const scale = Math.min(1, (innerHeight - 2 * FRAME_MARGIN) / SCREEN_HEIGHT);
    const { style } = document.documentElement;
    style.setProperty('--screen-scale', String(scale));
    style.setProperty('--screen-top', `${Math.round((innerHeight - SCREEN_HEIGHT * scale) / 2)}px`);
}

fitFrameToWindow();
addEventListener('resize', fitFrameToWindow);

// react-native-web takes `Dimensions` from the visual viewport, and libraries read it on import.
Object.defineProperties(visualViewport, {
    width: { get: () => (isScreenFramed() ? SCREEN_WIDTH : innerWidth) },
    height: { get: () => (isScreenFramed() ? SCREEN_HEIGHT : innerHeight) },
});

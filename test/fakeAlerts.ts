import { createBannerAlerts } from '../src/device/banner';

/** Records each call. Banners also reach the real banner store, so that the app draws them. */
export function createFakeAlerts() {
    const bannerAlerts = createBannerAlerts();
    const calls = { sounds: [], vibrationCount: 0, banners: [] };
    return {
        ...bannerAlerts,
        calls,
        playSound(sound) {
            calls.sounds.push(sound);
        },
        vibrateDevice() {
            calls.vibrationCount += 1;
        },
        showBanner(banner) {
            calls.banners.push(banner);
            bannerAlerts.showBanner(banner);
        },
    };
}

import { createStore } from 'zustand/vanilla';
import type { Alerts, Banner } from '../types/device';

/** The banner half of `Alerts`. The app draws the banner itself, so every device shares it. */
export function createBannerAlerts(): Pick<Alerts, 'bannerStore' | 'showBanner' | 'hideBanner'> {
    const bannerStore = createStore<{ banner: Banner | null }>(() => ({ banner: null }));
    return {
        bannerStore,
        showBanner: banner => bannerStore.setState({ banner }),
        hideBanner: () => bannerStore.setState({ banner: null }),
    };
}

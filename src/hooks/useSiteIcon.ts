import { useStore } from 'zustand';
import { findIconDataUrl } from '../state/browser/siteIcons';
import { useServices } from './useServices';

/** The PNG data URL of the icon to show for `host`. */
export function useSiteIcon(host: string): string | undefined {
    return useStore(useServices().siteIcons.store, ({ icons }) => findIconDataUrl(icons, host));
}

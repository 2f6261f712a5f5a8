import { createStore } from 'zustand/vanilla';
import { DAY_MS, SECOND_MS } from '../../constants/time';
import type { Storage } from '../../storage/createStorage';
import { getMalformedCopyKey, isBrowsingKey } from '../../storage/keys';
import { createSiteIconEntry, getSiteIconKey, listIconHosts, type StoredSiteIcon } from '../../storage/siteIconEntries';
import { getSiteDomain } from '../../utils/domain';

const MAX_ICON_COUNT = 300;
/** At most 160 kB of JSON in one task. */
const READ_BATCH_SIZE = 10;
const REFRESH_INTERVAL_MS = 7 * DAY_MS;
/** Lets the write join the next checkpoint. */
const WRITE_DELAY_MS = 5 * SECOND_MS;

interface SiteIcon extends StoredSiteIcon {
    host: string;
    siteDomain: string;
}

export type SiteIcons = ReturnType<typeof createSiteIcons>;

function createSiteIcon(host: string, storedIcon: StoredSiteIcon): SiteIcon {
    return { ...storedIcon, host, siteDomain: getSiteDomain(host) };
}

function compareHostLengths({ host: firstHost }: SiteIcon, { host: secondHost }: SiteIcon): number {
    return firstHost.length - secondHost.length || (firstHost < secondHost ? -1 : 1);
}

/** The icon of `host`, or else that of the shortest host of the same site. */
export function findIconDataUrl(icons: SiteIcon[], host: string): string | undefined {
    const siteDomain = getSiteDomain(host);
    const candidates = icons.filter(icon => icon.siteDomain === siteDomain);
    return (candidates.find(icon => icon.host === host) ?? candidates.sort(compareHostLengths)[0])?.dataUrl;
}

/** A cache of one icon for each host. Its failures are silent, because the next visit replaces a lost icon. */
export function createSiteIcons(storage: Storage) {
    const store = createStore<{ icons: SiteIcon[] }>(() => ({ icons: [] }));
    const getIcons = () => store.getState().icons;
    /** Not stored, so that a visit writes nothing. `savedAt` is within `REFRESH_INTERVAL_MS` of an earlier visit. */
    const visitTimesByHost = new Map<string, number>();
    let isLoaded = false;

    function deleteStoredIcons(hosts: string[]) {
        const keys = hosts.map(getSiteIconKey).flatMap(key => [key, getMalformedCopyKey(key)]);
        if (keys.length > 0) {
            // The next launch repeats a failed deletion.
            void Promise.allSettled([storage.deleteKeys(key => keys.includes(key))]);
        }
    }

    /** Unlike a deletion, this shares a batch with other writes. The next launch deletes the keys. */
    function emptyStoredIcons(hosts: string[]) {
        hosts.forEach(host => storage.writeValue(createSiteIconEntry(host), null, WRITE_DELAY_MS));
    }

    /** Returns the `maxCount` most recently used of `icons`, and passes the hosts of the others to `discardIcons`. */
    function evictIcons(icons: SiteIcon[], maxCount: number, discardIcons: (hosts: string[]) => void): SiteIcon[] {
        const getUseTime = ({ host, savedAt }: SiteIcon) => visitTimesByHost.get(host) ?? savedAt;
        const sortedIcons = [...icons].sort((first, second) => getUseTime(second) - getUseTime(first));
        discardIcons(sortedIcons.slice(maxCount).map(icon => icon.host));
        return sortedIcons.slice(0, maxCount);
    }

    async function readBatch(hosts: string[]) {
        const storedIcons = await storage.readValues(hosts.map(createSiteIconEntry)).catch(() => []);
        if (isLoaded) {
            return;
        }
        const icons = hosts.flatMap((host, index) => {
            const storedIcon = storedIcons[index];
            return storedIcon ? createSiteIcon(host, storedIcon) : [];
        });
        deleteStoredIcons(hosts.filter((_, index) => storedIcons[index] === null));
        store.setState({ icons: evictIcons([...getIcons(), ...icons], MAX_ICON_COUNT, deleteStoredIcons) });
    }

    async function readIcons() {
        const unreadHosts = listIconHosts(await storage.listKeys(isBrowsingKey));
        while (unreadHosts.length > 0 && !isLoaded) {
            await readBatch(unreadHosts.splice(0, READ_BATCH_SIZE));
        }
        isLoaded = true;
    }

    /** False until the stored icons have been read, since `host` may be among them. */
    function shouldRequestIcon(host: string, time: number): boolean {
        const savedAt = getIcons().find(icon => icon.host === host)?.savedAt;
        return isLoaded && (savedAt === undefined || Math.abs(time - savedAt) >= REFRESH_INTERVAL_MS);
    }

    function recordVisit(host: string, time: number) {
        visitTimesByHost.set(host, time);
    }

    function saveIcon(host: string, storedIcon: StoredSiteIcon) {
        const otherIcons = getIcons().filter(icon => icon.host !== host);
        const keptIcons = evictIcons(otherIcons, MAX_ICON_COUNT - 1, emptyStoredIcons);
        store.setState({ icons: [createSiteIcon(host, storedIcon), ...keptIcons] });
        storage.writeValue(createSiteIconEntry(host), storedIcon, WRITE_DELAY_MS);
    }

    /** Empties the memory, and ends a load that is in progress. The caller deletes the keys. */
    function clearIcons() {
        isLoaded = true;
        visitTimesByHost.clear();
        store.setState({ icons: [] });
    }

    return {
        store,
        loadIcons: () => storage.loadWithRetry(readIcons),
        shouldRequestIcon,
        recordVisit,
        saveIcon,
        clearIcons,
    };
}

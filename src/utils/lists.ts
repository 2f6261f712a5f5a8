export function insertItem<Item>(items: readonly Item[], index: number, item: Item): Item[] {
    return [...items.slice(0, index), item, ...items.slice(index)];
}

/** On Hermes, `concat` copies several times faster than `slice` or a spread. */
export function copyItems<Item>(items: readonly Item[]): Item[] {
    return items.concat();
}

export function replaceItem<Item>(items: readonly Item[], index: number, item: Item): Item[] {
    const newItems = copyItems(items);
    newItems[index] = item;
    return newItems;
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
    return items.includes(item) ? items.filter(otherItem => otherItem !== item) : [...items, item];
}

export function hasIdenticalItems(first: readonly unknown[], second: readonly unknown[]): boolean {
    return first.length === second.length && first.every((item, index) => item === second[index]);
}

/** Keeps the first page with each URL. */
export function removeDuplicateUrls<Page extends { url: string }>(pages: readonly Page[]): Page[] {
    const pagesByUrl = new Map<string, Page>();
    for (const page of pages) {
        if (!pagesByUrl.has(page.url)) {
            pagesByUrl.set(page.url, page);
        }
    }
    return [...pagesByUrl.values()];
}

export interface Option<Value> {
    value: Value;
    label: string;
}

export function listKeys<Key extends string>(record: Record<Key, unknown>): Key[] {
    return Object.keys(record) as Key[];
}

export function listOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
    return listKeys(labels).map(value => ({ value, label: labels[value] }));
}

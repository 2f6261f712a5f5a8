export function sumValues<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
    return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
    return Math.min(maximum, Math.max(minimum, value));
}

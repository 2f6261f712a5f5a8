/** An id that is unique among the rows of one phone. */
export function createId(): string {
    return Math.random().toString(36).slice(2);
}

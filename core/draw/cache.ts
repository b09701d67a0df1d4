/** Gives the value kept under `key`, or makes and keeps it. */
export type Cache<T> = (key: string, make: () => T) => T;

/** A cache that forgets its oldest entry once it holds `limit`. */
export function boundedCache<T>(limit: number): Cache<T> {
    const kept = new Map<string, T>();
    return (key, make) => {
        if (kept.has(key)) return kept.get(key) as T;
        const value = make();
        if (kept.size >= limit) kept.delete(kept.keys().next().value as string);
        kept.set(key, value);
        return value;
    };
}

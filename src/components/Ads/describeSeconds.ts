/** As "1 h 5 min 20 s", without the parts that are 0. */
export function describeSeconds(seconds: number): string {
    const parts = { h: Math.floor(seconds / 3600), min: Math.floor(seconds / 60) % 60, s: seconds % 60 };
    return (
        Object.entries(parts)
            .flatMap(([unit, count]) => (count > 0 ? `${count} ${unit}` : []))
            .join(' ') || '0 s'
    );
}

/** Things that show in turn, each for its own time: a break's ads, or a program's pages. */
type Rotation = readonly { durationSec: number }[];

const endsCache = new WeakMap<Rotation, number[]>();

/** When each turn ends, from the start of a round. */
function turnEnds(rotation: Rotation): number[] {
    let ends = endsCache.get(rotation);
    if (!ends) {
        let total = 0;
        ends = rotation.map(({ durationSec }) => (total += durationSec * 1000));
        endsCache.set(rotation, ends);
    }
    return ends;
}

export const roundMs = (rotation: Rotation): number => turnEnds(rotation).at(-1) ?? 0;

export interface Turn {
    index: number;
    start: number;
    end: number;
}

/** The turn that shows at `now`, in a rotation that has gone round since `startedAt`. */
export function turnAt(rotation: Rotation, startedAt: number, now: number): Turn {
    const ends = turnEnds(rotation);
    const elapsed = Math.max(0, now - startedAt);
    const within = elapsed % roundMs(rotation);
    let [index, last] = [0, ends.length - 1];
    while (index < last) {
        const middle = (index + last) >> 1;
        if ((ends[middle] ?? 0) <= within) index = middle + 1;
        else last = middle;
    }
    const roundStart = startedAt + elapsed - within;
    return { index, start: roundStart + (ends[index - 1] ?? 0), end: roundStart + (ends[index] ?? 0) };
}

/** How many whole turns each item had between `from` and `until`. */
export function wholeTurns(rotation: Rotation, startedAt: number, from: number, until: number): number[] {
    const round = roundMs(rotation);
    return turnEnds(rotation).map((end, index, ends) => {
        const first = Math.max(0, Math.ceil((from - startedAt - (ends[index - 1] ?? 0)) / round));
        return Math.max(0, Math.floor((until - startedAt - end) / round) - first + 1);
    });
}

const DOUBLE_TAP = { ms: 350, points: 24 };

/** A browser adds how many clicks it has counted, and what made them. */
interface Press {
    pageX?: number;
    pageY?: number;
    detail?: number;
    pointerType?: string;
}

let last = { control: '', x: NaN, y: NaN, at: 0 };

/**
 * Whether a press is the second of a double tap, and has landed on a control that the first one put there: on the score
 * button under a dialog's Save, say. Quick taps on one control all count.
 */
export function fellThrough(control: string, { pageX: x = NaN, pageY: y = NaN, detail, pointerType }: Press): boolean {
    const at = performance.now();
    // A keyboard makes no click, and a mouse says itself whether its click is a second one.
    const isSingle = detail === 0 || (pointerType === 'mouse' && detail === 1);
    const isSecond =
        !isSingle && at - last.at < DOUBLE_TAP.ms && Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP.points;
    if (isSecond && control !== last.control) return true;
    last = { control, x, y, at };
    return false;
}

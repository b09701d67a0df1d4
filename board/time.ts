import type { Now } from '../core/engine/state';

export const monotonic = (): number => Math.floor(performance.now());

/** The time of day: the system's until a phone gives its own, which then runs on with the monotonic clock. */
export class WallClock {
    private aheadMs: number | null = null;

    constructor(private readonly trustsSystem: boolean) {}

    set(epochMs: number): void {
        this.aheadMs = Math.round(epochMs) - monotonic();
    }

    now(): Now {
        const mono = monotonic();
        return this.aheadMs === null
            ? { mono, wall: Date.now(), wallKnown: this.trustsSystem }
            : { mono, wall: mono + this.aheadMs, wallKnown: true };
    }
}

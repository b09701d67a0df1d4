import type { Frame } from '../../core/draw/paint';

export interface Output {
    /** Takes a frame with brightness and power applied. It never waits, and the same object is the same picture. */
    show(frame: Frame, siren: boolean): void;
    /** Resolves when what was shown last has left. */
    close(): Promise<void>;
}

/** One UDP datagram, as the pieces that make it up. */
export type Packet = Uint8Array[];

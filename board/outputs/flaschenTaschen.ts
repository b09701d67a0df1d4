import type { Frame } from '../../core/draw/paint';

import type { Packet } from './output';

/** The largest datagram, less room for the header. macOS sends no more than 9,216 bytes at once. */
const DATA_BYTES = (process.platform === 'darwin' ? 9216 : 65_507) - 64;
/** The server clears this layer when nothing is sent, so a crash leaves no stale score. Layer 0 would stay. */
const LAYER = 1;

/** A frame for a Flaschen-Taschen server, as strips of whole rows. */
export function flaschenTaschenPackets({ width, height, rgb }: Frame): Packet[] {
    const rowBytes = width * 3;
    const stripRows = Math.floor(DATA_BYTES / rowBytes);
    return Array.from({ length: Math.ceil(height / stripRows) }, (_, index) => {
        const top = index * stripRows;
        const data = rgb.subarray(top * rowBytes, (top + stripRows) * rowBytes);
        return [Buffer.from(`P6\n${width} ${data.length / rowBytes}\n#FT: 0 ${top} ${LAYER}\n255\n`), data];
    });
}

import type { Frame } from '../../core/draw/paint';

import type { Packet } from './output';

const HEADER_BYTES = 10;
const DATA_BYTES = 1440;
const VERSION_1 = 0x40;
const PUSH = 0x01;
const RGB_8_BITS = 0x0b;
const DISPLAY = 0x01;
/** WLED's filter for late packets assumes about four a frame, and 0 turns it off. */
const NO_SEQUENCE = 0;

/** A frame in the Distributed Display Protocol, which WLED and Falcon Player take. */
export function ddpPackets({ rgb }: Frame): Packet[] {
    return Array.from({ length: Math.ceil(rgb.length / DATA_BYTES) }, (_, index) => {
        const offset = index * DATA_BYTES;
        const data = rgb.subarray(offset, offset + DATA_BYTES);
        const header = Buffer.allocUnsafe(HEADER_BYTES);
        header.set([VERSION_1 | (offset + data.length === rgb.length ? PUSH : 0), NO_SEQUENCE, RGB_8_BITS, DISPLAY]);
        header.writeUInt32BE(offset, 4);
        header.writeUInt16BE(data.length, 8);
        return [header, data];
    });
}

import { createSocket, type Socket } from 'node:dgram';
import { lookup } from 'node:dns/promises';
import { isIPv6 } from 'node:net';

import type { Frame } from '../../core/draw/paint';
import { isLocalHost } from '../../core/protocol/localAddress';
import { messageOf, warn } from '../problem';

import type { OutputAddress } from './address';
import type { Output } from './output';

const LOOKUP_EVERY_MS = 10_000;

type Resolver = (host: string, family: 4 | 6) => Promise<{ address: string }>;

/** Sends frames to one receiver. Its name is looked up in the background, and again in case its address changes. */
export class UdpOutput implements Output {
    private readonly family: 4 | 6;
    private readonly socket: Socket;
    private address: string | undefined;
    private latest: Frame | undefined;
    private isBehind = false;
    private sending = Promise.resolve();
    private nextLookup: NodeJS.Timeout | undefined;
    private isClosed = false;
    private readonly reported = new Set<string>();

    constructor(
        private readonly target: OutputAddress,
        private readonly resolve: Resolver = lookup,
    ) {
        this.family = isIPv6(target.host) ? 6 : 4;
        // Node's own look-up would put every send off to a later tick, even for an address in figures.
        this.socket = createSocket({
            type: `udp${this.family}`,
            lookup: (address, _options, found) => found(null, address, this.family),
        });
        this.socket.on('error', (error) => this.report(error));
        void this.find();
    }

    show(frame: Frame): void {
        this.latest = frame;
        // On a link that cannot keep up, frames are skipped and not queued.
        this.isBehind = this.address === undefined || this.socket.getSendQueueCount() > 0;
        if (this.isBehind || this.isClosed) return;
        const { port, packetsOf } = this.target;
        const packets = packetsOf(frame);
        this.sending = new Promise((sent) => {
            const afterLast = (error: Error | null): void => {
                if (error) this.report(error);
                this.catchUp();
                sent();
            };
            packets.forEach((packet, index) =>
                this.socket.send(packet, port, this.address, index === packets.length - 1 ? afterLast : undefined),
            );
        });
    }

    async close(): Promise<void> {
        // The second wait is for a frame that was held back behind the first.
        await this.sending;
        await this.sending;
        this.isClosed = true;
        clearTimeout(this.nextLookup);
        this.socket.close();
    }

    private catchUp(): void {
        if (this.isBehind && this.latest) this.show(this.latest);
    }

    private async find(): Promise<void> {
        try {
            const { address } = await this.resolve(this.target.host, this.family);
            if (!isLocalHost(this.family === 6 ? `[${address}]` : address)) {
                throw new Error(`${address} is not on the local network`);
            }
            this.address = address;
            this.catchUp();
        } catch (error) {
            this.report(error);
        }
        if (!this.isClosed) this.nextLookup = setTimeout(() => void this.find(), LOOKUP_EVERY_MS);
    }

    private report(error: unknown): void {
        const message = messageOf(error);
        if (!this.reported.has(message)) warn(`Cannot reach ${this.target.url} (${message}). Still trying`);
        this.reported.add(message);
    }
}

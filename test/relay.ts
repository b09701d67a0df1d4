/** A stretch of bad Wi-Fi between a phone and a board, both on loopback. A browser can load the app through it too. */
import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

export interface Relay {
    port: number;
    /** The loopback port that new connections are passed on to. */
    to: number;
    /** How long bytes take, each way. They keep their order. */
    delayMs: number;
    /** Closes every connection, as a router that restarts does. */
    cut(): void;
    /** From now on nothing gets through, or with 'down' only what phones send, and neither end is told. */
    swallow(way?: 'both' | 'down'): void;
    /** Closes every connection, and each new one too. */
    refuse(): void;
    /** New connections work again, with no delay. One that has lost bytes stays silent for good. */
    mend(): void;
    close(): Promise<void>;
}

type Way = 'up' | 'down';

export async function startRelay(board: { port: number }): Promise<Relay> {
    const sockets = new Set<Socket>();
    let swallowed: Way[] = [];
    let isRefusing = false;

    function carry(from: Socket, to: Socket, way: Way): void {
        let isDead = false;
        let queue = Promise.resolve();
        const later = (deliver: () => void) => {
            const due = relay.delayMs > 0 && new Promise((resolve) => setTimeout(resolve, relay.delayMs));
            isDead ||= swallowed.includes(way);
            if (!isDead) queue = queue.then(() => due).then(deliver);
        };
        sockets.add(from.setNoDelay());
        from.on('data', (chunk) => later(() => to.write(chunk)));
        from.on('error', () => undefined);
        from.on('close', () => {
            sockets.delete(from);
            later(() => to.end());
        });
    }

    const server = createServer((phone) => {
        if (isRefusing) return void phone.destroy();
        const onward = connect(relay.to, '127.0.0.1');
        carry(phone, onward, 'up');
        carry(onward, phone, 'down');
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');

    const relay: Relay = {
        port: (server.address() as AddressInfo).port,
        to: board.port,
        delayMs: 0,
        cut: () => sockets.forEach((socket) => socket.destroy()),
        swallow(way = 'both') {
            swallowed = way === 'both' ? ['up', 'down'] : ['down'];
        },
        refuse() {
            isRefusing = true;
            relay.cut();
        },
        mend() {
            isRefusing = false;
            swallowed = [];
            relay.delayMs = 0;
        },
        close() {
            relay.cut();
            return new Promise((closed) => server.close(() => closed()));
        },
    };
    return relay;
}

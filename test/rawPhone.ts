/** A bare client of the board's protocol, which shares no code with the app's link. */
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { type ClientOptions, WebSocket } from 'ws';

import { WIRE_LIMITS } from '../core/protocol/limits';
import { type BoardMessage, boardMessageSchema } from '../core/protocol/messages';
import type { Status } from '../core/protocol/status';

type Answer = { type: 'done' | 'refused'; n: number | null; code?: string; message?: string; result?: any };

export async function until(condition: () => unknown): Promise<void> {
    for (let tries = 0; !(await condition()); tries++) {
        if (tries > 3000) throw new Error(`Never came true: ${condition}`);
        await sleep(10);
    }
}

/** The messages that carry one request: itself if it is small, otherwise its parts. */
export function messagesOf(request: object, partLength: number = WIRE_LIMITS.partLength): object[] {
    const text = JSON.stringify(request);
    const count = Math.ceil(text.length / partLength);
    if (count === 1) return [request];
    return Array.from({ length: count }, (_, index) => ({
        type: 'part',
        index,
        last: index === count - 1,
        text: text.slice(index * partLength, (index + 1) * partLength),
    }));
}

export class RawPhone {
    /** Everything that the board has sent, checked against the protocol's schema. */
    readonly received: BoardMessage[] = [];
    /** Resolves with the close code. */
    readonly closed: Promise<number>;
    key = '';
    private sent = 0;
    private readonly waiting = new Map<number | null, (answer: Answer) => void>();

    private constructor(readonly socket: WebSocket) {
        this.closed = new Promise((resolve) => socket.on('close', resolve).on('error', () => undefined));
        socket.on('message', (data) => {
            const message = boardMessageSchema.parse(JSON.parse(String(data)));
            this.received.push(message);
            if ('n' in message) this.waiting.get(message.n)?.(message);
        });
    }

    static async connect({ port }: { port: number }, options?: ClientOptions): Promise<RawPhone> {
        const phone = new RawPhone(new WebSocket(`ws://127.0.0.1:${port}/link`, options));
        await once(phone.socket, 'message');
        return phone;
    }

    /** Pairs with the board's code, and says hello. */
    static async pair(board: { port: number; code: string }, options?: ClientOptions): Promise<RawPhone> {
        const phone = await RawPhone.connect(board, options);
        phone.key = (await phone.do({ type: 'pair', code: board.code })).key;
        await phone.hello();
        return phone;
    }

    /** The same phone on a new connection. */
    async reconnect(board: { port: number }): Promise<RawPhone> {
        const phone = await RawPhone.connect(board);
        phone.key = this.key;
        await phone.hello();
        return phone;
    }

    get status(): Status {
        return this.received.findLast((message) => message.type === 'status')!.status;
    }

    hello(changes?: object): Promise<Answer> {
        return this.ask({ type: 'hello', protocol: 1, key: this.key, time: Date.now(), zone: 'UTC', ...changes });
    }

    /** Sends one message as it is, and waits for the answer with this `n`. */
    askRaw(data: string | Buffer, n: number | null): Promise<Answer> {
        return new Promise((resolve, reject) => {
            this.waiting.set(n, resolve);
            void this.closed.then((code) => reject(new Error(`Closed with ${code}`)));
            this.socket.send(data);
        });
    }

    ask(request: object): Promise<Answer> {
        const n = this.sent++;
        return this.askRaw(JSON.stringify({ ...request, n }), n);
    }

    /** Sends a request, in parts if need be, and gives its result. Throws if it is refused. */
    async do(request: object): Promise<any> {
        let result;
        for (const message of messagesOf(request)) {
            const answer = await this.ask(message);
            if (answer.type === 'refused') throw new Error(`${answer.code}: ${answer.message}`);
            result = answer.result;
        }
        return result;
    }
}

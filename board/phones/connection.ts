import type { WebSocket } from 'ws';

import { WIRE_LIMITS } from '../../core/protocol/limits';
import { type BoardMessage, numberedSchema, type Request } from '../../core/protocol/messages';
import { Refusal } from '../../core/protocol/refusal';
import type { Status } from '../../core/protocol/status';
import { BOARD_LIMITS } from '../limits';
import { messageOf, warn } from '../problem';
import { monotonic } from '../time';
import { Allowance } from '../web/allowance';
import { CLOSE } from '../web/peer';

import { Parts } from './parts';
import { readJson, readRequest } from './requests';

/** Gives a request's result, or a promise of it if the answer waits for a save. Throws a `Refusal`. */
type Handler = (request: Request) => unknown;

/** One socket on the link: it reads numbered requests and answers each once. */
export class Connection {
    private static opened = 0;
    /** Higher for a connection that was opened later. */
    readonly serial = Connection.opened++;
    readonly parts = new Parts();
    /** Who it is, once it has said hello. */
    phone: string | undefined;
    private readonly allowance = new Allowance(BOARD_LIMITS.requests);
    private readonly helloDeadline = setTimeout(() => this.checkHello(), BOARD_LIMITS.helloMs);
    private unanswered = 0;
    private toldStatus = '';

    constructor(
        private readonly socket: WebSocket,
        private readonly handle: Handler,
    ) {
        socket.on('message', (data: Buffer, isBinary) => void this.receive(data, isBinary));
    }

    send(message: BoardMessage): void {
        this.socket.send(JSON.stringify(message));
    }

    /** Sends the status, unless it is the one that was sent last. */
    tell(status: Status, evenIfTold = false): void {
        const json = JSON.stringify(status);
        if (json === this.toldStatus && !evenIfTold) return;
        this.toldStatus = json;
        this.send({ type: 'status', now: monotonic(), status });
    }

    /** Counts a request against the rate limit. Throws a `Refusal`. */
    charge(): void {
        if (this.allowance.take()) return;
        throw new Refusal('tooFast', `A board takes at most ${BOARD_LIMITS.requests.perSecond} requests a second`);
    }

    allowTimeForHello(): void {
        this.helloDeadline.refresh();
    }

    /** Nothing that arrives from now on is carried out. */
    end(code: number, reason: string): void {
        this.socket.close(code, reason);
    }

    private checkHello(): void {
        if (this.phone !== undefined) return;
        // A key that is waiting on a slow disk must still reach its phone.
        if (this.unanswered > 0) this.allowTimeForHello();
        else this.end(CLOSE.brokeRule, 'Pair or say hello first');
    }

    private async receive(data: Buffer, isBinary: boolean): Promise<void> {
        if (this.socket.readyState !== this.socket.OPEN) return;
        let n: number | null = null;
        this.unanswered++;
        try {
            if (isBinary) throw new Refusal('badMessage', 'A message must be text');
            const json = readJson(data.toString());
            n = numberedSchema.safeParse(json).data?.n ?? null;
            if (data.length > WIRE_LIMITS.messageBytes) {
                throw new Refusal('tooLarge', `A message holds at most ${WIRE_LIMITS.messageBytes} bytes`);
            }
            if (n === null) throw new Refusal('badMessage', 'A request needs a number, n');
            const result = await this.handle(readRequest(json));
            this.send({ type: 'done', n, now: monotonic(), result });
        } catch (error) {
            if (!(error instanceof Refusal)) warn(`A request failed: ${messageOf(error)}`);
            const { code, message } =
                error instanceof Refusal ? error : new Refusal('badMessage', 'The request failed');
            this.send({ type: 'refused', n, code, message });
        }
        this.unanswered--;
    }
}

import type { WebSocket } from 'ws';

import { PROTOCOL_VERSION } from '../../core/protocol/limits';
import type { Request } from '../../core/protocol/messages';
import { Refusal } from '../../core/protocol/refusal';
import type { Board } from '../board';
import { BOARD_LIMITS } from '../limits';
import { Crowd } from '../web/crowd';
import { CLOSE } from '../web/peer';

import { Connection } from './connection';
import type { Pairing } from './pairing';
import { readJson, readRequest } from './requests';

/** The phones that are connected to a board: what each may ask, and what each is told. */
export class Phones {
    private readonly connected = new Map<string, Connection>();
    private readonly strangers = new Crowd<Connection>(BOARD_LIMITS.strangers, (connection) =>
        connection.end(CLOSE.crowded, 'Too many connections'),
    );

    constructor(
        private readonly board: Board,
        private readonly pairing: Pairing,
    ) {
        board.onStatus = () => this.tellAll();
    }

    admit(socket: WebSocket, address: string | undefined): void {
        const connection: Connection = new Connection(socket, (request) => {
            if (!this.isTransfer(connection, request)) connection.charge();
            return this.handle(connection, request);
        });
        socket.on('close', () => this.forget(connection));
        this.strangers.add(connection, address);
        connection.send({ type: 'greeting', protocol: PROTOCOL_VERSION, board: this.board.info });
    }

    /** A transfer is paced by its answers, so it may go as fast as the board gives them. */
    private isTransfer({ phone }: Connection, { type }: Request): boolean {
        if (type === 'readLogo') return phone !== undefined;
        return (type === 'part' || type === 'logo') && this.pairing.isController(phone);
    }

    private handle(connection: Connection, request: Request): unknown {
        if (request.type === 'pair') return this.pair(connection, request.code);
        if (request.type === 'hello') return this.welcome(connection, request);
        const { phone } = connection;
        if (phone === undefined) throw new Refusal('unpaired', 'Pair with the board and say hello first');
        switch (request.type) {
            case 'ping':
            case 'readPlays':
            case 'readLogo':
                return this.board.answer(request);
            case 'takeOver': {
                const saved = this.pairing.giveControl(phone);
                this.tellAll();
                return saved;
            }
        }
        if (!this.pairing.isController(phone)) throw new Refusal('busy', 'Board busy');
        if (request.type !== 'part') return this.board.carryOut(request);
        const whole = connection.parts.add(request);
        if (whole === undefined) return undefined;
        const joined = readRequest(readJson(whole));
        if (joined.type === 'part') throw new Refusal('badMessage', 'A part cannot hold another part');
        return this.handle(connection, joined);
    }

    private async pair(connection: Connection, code: string | undefined): Promise<{ key: string }> {
        const key = await this.pairing.pair(code);
        connection.allowTimeForHello();
        for (const [phone, other] of this.connected) {
            if (!this.pairing.knows(phone)) other.end(CLOSE.brokeRule, 'No longer paired');
        }
        return { key };
    }

    private welcome(connection: Connection, hello: Extract<Request, { type: 'hello' }>): { code: string } | undefined {
        const phone = this.pairing.recognise(hello.key);
        const other = this.connected.get(phone);
        if (other && other !== connection) {
            // A hello that was held up on an old connection must not end the one that took its place.
            const older = other.serial < connection.serial ? other : connection;
            older.end(CLOSE.replaced, 'This phone has a newer connection');
            if (older === connection) return undefined;
        }
        this.forget(connection);
        this.board.setTime(hello.time, hello.zone);
        connection.phone = phone;
        this.connected.set(phone, connection);
        connection.tell(this.board.status(this.pairing.isController(phone)), true);
        return { code: this.pairing.code };
    }

    private forget(connection: Connection): void {
        this.strangers.delete(connection);
        const { phone } = connection;
        if (phone !== undefined && this.connected.get(phone) === connection) this.connected.delete(phone);
    }

    private tellAll(): void {
        for (const [phone, connection] of this.connected) {
            connection.tell(this.board.status(this.pairing.isController(phone)));
        }
    }
}

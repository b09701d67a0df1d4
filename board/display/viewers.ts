import type { WebSocket } from 'ws';

import type { Frame } from '../../core/draw/paint';
import { BOARD_LIMITS } from '../limits';
import type { Output } from '../outputs/output';
import { Crowd } from '../web/crowd';
import { CLOSE } from '../web/peer';

import { FEED } from './feed';

interface Viewer {
    socket: WebSocket;
    /** Whether it has answered the last message. */
    isReady: boolean;
    isBehind: boolean;
    has?: Frame;
}

/** The open `/display` pages. A slow one skips to the latest frame, so it neither lags nor holds the board up. */
export class Viewers implements Output {
    private readonly crowd = new Crowd<Viewer>(BOARD_LIMITS.viewers, ({ socket }) =>
        socket.close(CLOSE.crowded, 'Too many viewers'),
    );
    private latest: { frame: Frame; siren: boolean } | undefined;

    admit(socket: WebSocket, address: string | undefined): void {
        const viewer: Viewer = { socket, isReady: true, isBehind: true };
        socket.on('close', () => this.crowd.delete(viewer));
        socket.on('message', () => {
            viewer.isReady = true;
            if (viewer.isBehind) this.update(viewer);
        });
        this.crowd.add(viewer, address);
        this.update(viewer);
    }

    show(frame: Frame, siren: boolean): void {
        this.latest = { frame, siren };
        for (const viewer of this.crowd.members) this.update(viewer);
    }

    async close(): Promise<void> {
        for (const { socket } of this.crowd.members) socket.terminate();
    }

    private update(viewer: Viewer): void {
        viewer.isBehind = true;
        if (!viewer.isReady || !this.latest) return;
        const { frame, siren } = this.latest;
        const header = Buffer.alloc(FEED.pixels);
        header.writeUInt16BE(frame.width, FEED.width);
        header.writeUInt16BE(frame.height, FEED.height);
        header.writeUInt8(Number(siren), FEED.siren);
        viewer.socket.send(viewer.has === frame ? header : Buffer.concat([header, frame.rgb]));
        Object.assign(viewer, { has: frame, isReady: false, isBehind: false });
    }
}

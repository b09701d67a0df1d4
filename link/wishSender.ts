import type { Wish } from '../core/protocol/commands';
import { Refusal } from '../core/protocol/refusal';

import type { BoardClient, Transfer } from './boardClient';
import type { SyncHost } from './syncHost';

function send(client: BoardClient, wish: Wish, transfer: Transfer): Promise<void> {
    switch (wish.type) {
        case 'showScores':
            return client.showScores(wish);
        case 'clean':
            return client.clean(wish);
        case 'message':
            return client.sendMessage(wish);
        case 'startProgram':
            return client.startProgram(wish, transfer);
        case 'stopProgram':
            return client.stopProgram(wish);
        case 'dropGame':
            return client.dropGame(wish);
        case 'brightness':
            return client.setBrightness(wish);
        case 'schedule':
            return client.uploadSchedule(wish);
        case 'power':
            return client.power(wish);
    }
}

/** Sends each pending wish once on this connection, and calls off one that is withdrawn while its logos still travel. */
export class WishSender {
    private readonly underWay = new Map<string, AbortController>();

    constructor(
        private readonly client: BoardClient,
        private readonly host: SyncHost,
    ) {}

    hasNew(wishes: Wish[]): boolean {
        return wishes.some(({ id }) => !this.underWay.has(id));
    }

    offer(wishes: Wish[]): void {
        for (const [id, controller] of this.underWay) {
            if (!wishes.some((wish) => wish.id === id)) controller.abort();
        }
        for (const wish of wishes) {
            if (!this.underWay.has(wish.id)) void this.start(wish);
        }
    }

    private async start(wish: Wish): Promise<void> {
        const controller = new AbortController();
        this.underWay.set(wish.id, controller);
        try {
            await send(this.client, wish, { loadLogo: this.host.loadLogo, signal: controller.signal });
            this.host.onWishDone(wish);
        } catch (error) {
            // After any other failure the wish goes again, unless it has been dropped along with control.
            const isFinal = error instanceof Refusal && error.code !== 'tooFast' && error.code !== 'busy';
            if (isFinal && !controller.signal.aborted) this.host.onWishDone(wish, error);
        } finally {
            this.underWay.delete(wish.id);
        }
    }
}

import { randomBytes } from 'node:crypto';

import { Refusal } from '../../core/protocol/refusal';
import type { Identity, StoredIdentity } from '../disk/identity';
import { sha256 } from '../disk/records';
import { BOARD_LIMITS } from '../limits';

const FREE_GUESSES = 3;
const FIRST_WAIT_MS = 5000;
/** The longest wait, and the time in which one wrong guess is forgiven: about 4,400 tries in six months. */
const HOUR_MS = 3_600_000;

const waitMs = (wrongGuesses: number): number =>
    wrongGuesses <= FREE_GUESSES ? 0 : Math.min(HOUR_MS, FIRST_WAIT_MS * 2 ** (wrongGuesses - FREE_GUESSES - 1));

function inWords(ms: number): string {
    const [count, unit] =
        ms > 90_000 ? [Math.ceil(ms / 60_000), 'minute'] : [Math.max(1, Math.ceil(ms / 1000)), 'second'];
    return `${count} ${unit}${count === 1 ? '' : 's'}`;
}

/** Which phones a board trusts, and which of them is in control. A phone is known by the hash of its key. */
export class Pairing {
    private readonly identity: Identity;
    private readonly save: () => Promise<void>;
    private waitEndsAt = 0;

    constructor({ identity, saver }: StoredIdentity) {
        this.identity = identity;
        this.save = () => saver.save();
        // A board cannot tell how long it was off, so a wait that a restart cut short begins again.
        if (identity.waiting) this.beginWait();
        setInterval(() => this.forgiveGuess(), HOUR_MS).unref();
    }

    get code(): string {
        return this.identity.code;
    }

    knows(phone: string): boolean {
        return this.identity.phones.includes(phone);
    }

    isController(phone: string | undefined): boolean {
        return phone === this.identity.controller;
    }

    /** Gives a new key, or throws a `Refusal`. Either is saved before it is told. */
    async pair(code: string | undefined): Promise<string> {
        const { identity } = this;
        if (identity.phones.length > 0) {
            if (code === undefined) throw new Refusal('needsCode', 'Enter the board’s pairing code');
            if (identity.waiting) {
                const wait = inWords(this.waitEndsAt - performance.now());
                throw new Refusal('slowDown', `Too many wrong codes. Try again in ${wait}`);
            }
            if (code !== identity.code) {
                identity.wrongGuesses++;
                this.beginWait();
                await this.save();
                throw new Refusal('wrongCode', 'That is not this board’s code');
            }
        }
        const key = randomBytes(32).toString('base64url');
        identity.wrongGuesses = 0;
        identity.controller ??= sha256(key);
        identity.phones.push(sha256(key));
        if (identity.phones.length > BOARD_LIMITS.phones) {
            const longestAway = identity.phones.findIndex((phone) => !this.isController(phone));
            identity.phones.splice(longestAway, 1);
        }
        await this.save();
        return key;
    }

    /** The phone that holds `key`. Throws a `Refusal`. */
    recognise(key: string): string {
        const phone = sha256(key);
        if (!this.knows(phone)) throw new Refusal('unpaired', 'This phone is not paired with the board');
        this.identity.phones = [...this.identity.phones.filter((other) => other !== phone), phone];
        void this.save();
        return phone;
    }

    /** Takes effect at once, and resolves when it is saved. */
    giveControl(phone: string): Promise<void> {
        this.identity.controller = phone;
        return this.save();
    }

    private beginWait(): void {
        const ms = waitMs(this.identity.wrongGuesses);
        this.identity.waiting = ms > 0;
        this.waitEndsAt = performance.now() + ms;
        if (ms === 0) return;
        setTimeout(() => {
            this.identity.waiting = false;
            void this.save();
        }, ms).unref();
    }

    private forgiveGuess(): void {
        this.identity.wrongGuesses = Math.max(0, this.identity.wrongGuesses - 1);
        void this.save();
    }
}

import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import { writeRecord } from './records';

/** The large files of a data folder. Each is written once, and removed when nothing names it. */
export class Pieces {
    /** The write of each file that is on disk or on its way. A damaged file has none. */
    private readonly writes: Map<string, Promise<void> | undefined>;
    private removals: Promise<unknown> = Promise.resolve();

    constructor(
        private readonly folder: string,
        found: Map<string, boolean>,
    ) {
        this.writes = new Map([...found].map(([name, isSound]) => [name, isSound ? Promise.resolve() : undefined]));
    }

    /** Resolves when the file is safely on disk. */
    keep(name: string, value: unknown): Promise<void> {
        const known = this.writes.get(name);
        if (known) return known;
        const write = this.removals.then(() => writeRecord(join(this.folder, name), JSON.stringify(value)));
        this.writes.set(name, write);
        write.catch(() => this.writes.get(name) === write && this.writes.set(name, undefined));
        return write;
    }

    /** Starts to remove every other file. One that cannot be removed is found again at the next start. */
    keepOnly(names: Set<string>): void {
        for (const [name, write] of this.writes) {
            if (names.has(name)) continue;
            this.writes.delete(name);
            this.removals = Promise.allSettled([this.removals, write])
                .then(() => rm(join(this.folder, name), { force: true }))
                .catch(() => undefined);
        }
    }
}

import { FAULTS, runFaults } from './faults';

/** `FAULTS=1000 npx jest test/faults` for the long run. `FAULT_SEED` is the first board's seed. */
const COUNT = Number(process.env.FAULTS ?? 21);
const FIRST_SEED = Number(process.env.FAULT_SEED ?? 1);
const BOARDS = Math.min(10, Math.ceil(COUNT / FAULTS.length));

test(
    'after every fault the board comes to the phone’s state, loses nothing acknowledged and replays nothing',
    async () => {
        const seeds = Array.from({ length: BOARDS }, (_, index) => FIRST_SEED + index);
        const runs = await Promise.allSettled(seeds.map((seed) => runFaults(seed, Math.ceil(COUNT / BOARDS))));
        expect(runs.flatMap((run) => (run.status === 'rejected' ? run.reason.message : []))).toEqual([]);

        const met = runs.flatMap((run) => (run.status === 'fulfilled' ? run.value : []));
        expect(met.length).toBeGreaterThanOrEqual(COUNT);
        if (!process.env.FAULTS) return;
        const counts = FAULTS.map((kind) => `${kind} ${met.filter(({ fault }) => fault === kind).length}`);
        const worstMs = Math.max(...met.map(({ apartMs }) => apartMs));
        console.log(`${met.length} faults: ${counts.join(', ')}. Timers at most ${worstMs} ms apart.`);
    },
    120_000 + COUNT * 2000,
);

import { steadyClock } from './time';

test('the board’s clock runs on through a sleep, and ignores the coarseness of uptime', () => {
    let [awake, asleep] = [0, 0];
    const clock = steadyClock(
        () => awake,
        () => Math.floor((awake + asleep + 500_700) / 1000) * 1000,
    );
    const after = (awakeMs, asleepMs) => {
        awake += awakeMs;
        asleep += asleepMs;
        return clock();
    };
    expect([after(250, 0), after(100, 0), after(650, 0)]).toEqual([250, 350, 1000]);
    expect([after(0, 60_000), after(500, 0)]).toEqual([61_000, 61_500]);
});

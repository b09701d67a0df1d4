import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import { now } from '../../platform/time';

/** A moving value is read at least this often, in case the time line has been corrected. */
const LONGEST_WAIT_MS = 1000;

/** A value that follows from the time: `read` is called again at each `changesAt`, and whenever its identity changes. */
export function useTimed<Value extends { changesAt: number }>(read: (now: number) => Value): Value {
    const [ticks, setTicks] = useState(0);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- a tick is a reason to read again
    const value = useMemo(() => read(now()), [read, ticks]);
    useEffect(() => {
        if (value.changesAt === Infinity) return;
        const tick = (): void => setTicks((count) => count + 1);
        const timer = setTimeout(tick, Math.min(value.changesAt - now(), LONGEST_WAIT_MS));
        const wakes = AppState.addEventListener('change', tick);
        return () => {
            clearTimeout(timer);
            wakes.remove();
        };
    }, [value]);
    return value;
}

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { newId } from './ids';

/** Keeps the screen on until every caller has called the function that it was given. */
export function keepAwake(): () => void {
    const tag = newId();
    const held = activateKeepAwakeAsync(tag).catch(() => {});
    return () => {
        held.then(() => deactivateKeepAwake(tag)).catch(() => {});
    };
}

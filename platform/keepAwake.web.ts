import type * as Phone from './keepAwake';

export const keepAwake: typeof Phone.keepAwake = () => {
    // A page served over plain HTTP has no wake lock.
    if (!('wakeLock' in navigator)) return () => {};
    let held: Promise<WakeLockSentinel | void> | undefined;
    // The browser drops the lock whenever the page is hidden.
    const hold = (): void => {
        if (!document.hidden) held = navigator.wakeLock.request('screen').catch(() => {});
    };
    hold();
    document.addEventListener('visibilitychange', hold);
    return () => {
        document.removeEventListener('visibilitychange', hold);
        held?.then((lock) => lock?.release()).catch(() => {});
    };
};

import type * as Phone from './tab';

/** Names the channel between tabs, and the stored mark that spares a tab on its own any wait. */
const NAME = 'led-scoreboard-tab';
/** A tab that is frozen, or has crashed, does not answer. */
const HANDOVER_MS = 1000;

/**
 * Makes this tab the one that writes, and resolves once the tab that did so has saved. `onAsked` is called when another
 * tab does the same. Gives the function that lets go, to be called after the last write.
 */
export const claimStorage: typeof Phone.claimStorage = async (onAsked) => {
    const channel = new BroadcastChannel(NAME);
    await new Promise<void>((resolve) => {
        channel.onmessage = ({ data }) => (data === 'claimed' ? onAsked() : resolve());
        channel.postMessage('claimed');
        if (localStorage.getItem(NAME) === null) resolve();
        else setTimeout(resolve, HANDOVER_MS);
    });
    const mark = String(Math.random());
    const unmark = (): void => {
        if (localStorage.getItem(NAME) === mark) localStorage.removeItem(NAME);
    };
    try {
        localStorage.setItem(NAME, mark);
    } catch {
        // Full storage must still open. The next tab then takes over without waiting.
    }
    addEventListener('pagehide', unmark);
    return () => {
        removeEventListener('pagehide', unmark);
        unmark();
        channel.postMessage('released');
        channel.close();
    };
};

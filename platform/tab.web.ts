const CHANNEL = 'led-scoreboard-tab';

/** Makes this tab the one that writes. `onLost` is called when another tab does the same. Gives a function that stops. */
export function claimStorage(onLost: () => void): () => void {
    const channel = new BroadcastChannel(CHANNEL);
    channel.onmessage = onLost;
    channel.postMessage('claimed');
    return () => channel.close();
}

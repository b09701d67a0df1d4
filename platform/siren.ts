import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

/** The player for the blast that is sounding, or for the next one. */
let player: Promise<AudioPlayer> | undefined;
let sounding = false;

async function loadPlayer(): Promise<AudioPlayer> {
    await setAudioModeAsync({ playsInSilentMode: true, shouldPlayInBackground: false, interruptionMode: 'duckOthers' });
    const loaded = createAudioPlayer(require('../assets/siren.wav'));
    loaded.loop = true;
    return loaded;
}

/** Call from a tap that comes before any siren: it loads the sound, and a browser then allows it to play later. */
export function prepareSiren(): void {
    if (player) return;
    const loading = loadPlayer();
    player = loading;
    // A phone that can't play still scores, and the next use loads afresh.
    loading.catch(() => {
        if (player === loading) player = undefined;
    });
}

/** Pausing is not enough: expo-audio restarts a player that a lock or a call cut short, even one paused since. */
function discard(used: AudioPlayer): void {
    used.pause();
    used.remove();
    used.release();
}

/** Sounds until it is turned off, through the iPhone's mute switch too. Saying the same twice does nothing. */
export function soundSiren(on: boolean): void {
    if (on === sounding) return;
    sounding = on;
    if (!on) {
        player?.then(discard).catch(() => {});
        player = undefined;
    }
    prepareSiren();
    if (on) player?.then((loaded) => loaded.play()).catch(() => {});
}

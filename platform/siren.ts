import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

let player: Promise<AudioPlayer> | undefined;
let sounding = false;

async function loadPlayer(): Promise<AudioPlayer> {
    await setAudioModeAsync({ playsInSilentMode: true, shouldPlayInBackground: false, interruptionMode: 'duckOthers' });
    const loaded = createAudioPlayer(require('../assets/siren.wav'));
    loaded.loop = true;
    return loaded;
}

/** A phone that can't play still scores, and the next use loads afresh. */
function withPlayer(use: (loaded: AudioPlayer) => Promise<void> | void): void {
    player ??= loadPlayer();
    player.then(use).catch(() => {
        player = undefined;
    });
}

/** Call from a tap that comes before any siren: it loads the sound, and a browser then allows it to play later. */
export function prepareSiren(): void {
    withPlayer(() => {});
}

/** Sounds until it is turned off, through the iPhone's mute switch too. Saying the same twice does nothing. */
export function soundSiren(on: boolean): void {
    if (on === sounding) return;
    sounding = on;
    withPlayer((loaded) => {
        if (sounding) return loaded.play();
        loaded.pause();
        return loaded.seekTo(0);
    });
}

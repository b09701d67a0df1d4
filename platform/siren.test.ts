import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { prepareSiren, soundSiren } from './siren';

const settle = () => new Promise((done) => setTimeout(done));

async function playingAfter(...switches) {
    switches.forEach((on) => soundSiren(on));
    await settle();
    return createAudioPlayer.mock.results.map(({ value }) => value).filter(({ playing }) => playing);
}

afterEach(() => playingAfter(false));

test('after a failed load the siren still sounds, looping and through the mute switch', async () => {
    setAudioModeAsync.mockRejectedValueOnce(new Error('In a call'));
    prepareSiren();
    await settle();
    expect(await playingAfter(true)).toMatchObject([{ loop: true }]);
    expect(setAudioModeAsync.mock.lastCall[0].playsInSilentMode).toBe(true);
});

test('the last word wins, however quickly the words come', async () => {
    expect(await playingAfter(true, false, true, false)).toHaveLength(0);
    expect(await playingAfter(true, false, true, true)).toHaveLength(1);
});

test('a blast that has ended leaves nothing for the system to resume', async () => {
    const [used] = await playingAfter(true);
    await playingAfter(false);
    expect(used.remove).toHaveBeenCalled();
});

import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { prepareSiren, soundSiren } from './siren';

const settle = () => new Promise((done) => setTimeout(done));

test('the siren recovers from a failed load, then loops on one player through the mute switch', async () => {
    setAudioModeAsync.mockRejectedValueOnce(new Error('In a call'));
    prepareSiren();
    await settle();

    soundSiren(true);
    soundSiren(false);
    await settle();
    const player = createAudioPlayer.mock.results[0].value;
    expect(player.playing).toBe(false);

    soundSiren(true);
    soundSiren(true);
    await settle();
    expect(player).toMatchObject({ playing: true, loop: true });
    expect(setAudioModeAsync.mock.lastCall[0].playsInSilentMode).toBe(true);

    soundSiren(false);
    await settle();
    expect(player.playing).toBe(false);
    expect(createAudioPlayer).toHaveBeenCalledTimes(1);
});

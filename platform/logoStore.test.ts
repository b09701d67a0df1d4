import { File, Paths } from 'expo-file-system';

import { deleteLogos, listLogos, loadLogo, saveLogo } from './logoStore';

const logo = { width: 3, height: 1, palette: ['#ff0000ff', '#00000000'], pixels: 'AAEA' };

afterEach(async () => {
    jest.restoreAllMocks();
    await deleteLogos(await listLogos());
});

test('a fresh install has no logos', async () => {
    expect(await listLogos()).toEqual([]);
    expect(await loadLogo('bakery')).toBeUndefined();
});

test('a saved logo is there until it is deleted', async () => {
    await saveLogo('bakery', logo);
    await saveLogo('butcher', logo);
    await deleteLogos(['butcher', 'never-saved']);
    expect(await listLogos()).toEqual(['bakery']);
    expect(await loadLogo('bakery')).toEqual(logo);
});

test.each(['{"width":3,', JSON.stringify({ ...logo, width: 4 })])(
    '%s reads as missing, and is mended',
    async (text) => {
        await saveLogo('bakery', logo);
        new File(Paths.document, 'logos', 'bakery.json').write(text);
        expect(await loadLogo('bakery')).toBeUndefined();
        await saveLogo('bakery', logo);
        expect(await loadLogo('bakery')).toEqual(logo);
    },
);

test('a save on a full disk rejects, and leaves nothing behind', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
        throw new Error('No space left');
    });
    await expect(saveLogo('bakery', logo)).rejects.toThrow('No space left');
    expect(await listLogos()).toEqual([]);
});

test('an id that is a path is refused', async () => {
    await expect(saveLogo('../bakery', logo)).rejects.toThrow();
    expect(new File(Paths.document, 'bakery.json').exists).toBe(false);
});

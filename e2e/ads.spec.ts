import { readFileSync } from 'node:fs';

import type { Locator, Page } from '@playwright/test';

import { type DdpReceiver, startDdpReceiver } from '../test/ddpReceiver';
import { halvesJpeg, halvesPng, type PictureFile } from '../test/pictureFiles';
import { startRelay } from '../test/relay';

import { back, boardShows, connect, expect, seriousFindings, startGame, tap, test as base, type } from './fixtures';

const test = base.extend<{ leds: DdpReceiver }>({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    leds: async ({}, provide) => {
        const leds = await startDdpReceiver();
        await provide(leds);
        await leds.close();
    },
});

const RED_AND_BLUE = halvesPng('rgb', [255, 0, 0], [0, 0, 255]);

async function choosePicture(page: Page, file: PictureFile) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'ad-logo')]);
    await chooser.setFiles(file);
}

/** From the list. */
async function makeAd(page: Page, name: string, seconds = 3, logo?: PictureFile) {
    await tap(page, 'ad-new');
    await type(page, { 'ad-name': name, 'ad-duration': String(seconds) });
    if (logo) await choosePicture(page, logo).then(() => tap(page, 'confirm'));
    await tap(page, 'ad-save');
    await expect(page.getByTestId('ad-save')).toHaveCount(0);
}

/** From Home, to a game of soccer. */
async function gameWithAds(page: Page, names: string[], seconds: number, logo?: PictureFile) {
    await tap(page, 'open-ads');
    for (const name of names) await makeAd(page, name, seconds, logo);
    await back(page);
    await startGame(page, 'soccer');
}

const listed = (page: Page, names: string[]) =>
    expect(page.getByTestId('ad-open')).toHaveText(names.map((name) => new RegExp(`^${name}\\d+ s`)));
const preview = (page: Page) => page.getByTestId('board-preview').filter({ visible: true });
const shows = (picture: Locator, label: string | RegExp) => expect(picture).toHaveAttribute('aria-label', label);
const boxOf = (page: Page, kind: string) => page.getByTestId(`element-${kind}`).first();

async function drag(page: Page, held: Locator, dx: number, dy: number) {
    await held.hover();
    const { x, y, width, height } = (await held.boundingBox())!;
    await page.mouse.down();
    await page.waitForTimeout(250);
    await page.mouse.move(x + width / 2 + dx, y + height / 2 + dy, { steps: 12 });
    await page.mouse.up();
}

/** A 128×64 board's LEDs, as letters: red, green, blue, white, or a dot for unlit. */
function letters({ latest }: DdpReceiver) {
    const letterAt = (pixel: number) => {
        const lit = [0, 1, 2].map((channel) => Number((latest?.rgb[pixel * 3 + channel] ?? 0) > 60)).join('');
        return { '000': '.', '100': 'r', '010': 'g', '001': 'b', '111': 'w' }[lit] ?? '?';
    };
    return Array.from({ length: 64 }, (_, y) => Array.from({ length: 128 }, (_, x) => letterAt(y * 128 + x)).join(''));
}
const squareOf = (left: string, right: string) =>
    Array(64).fill('.'.repeat(32) + left.repeat(32) + right.repeat(32) + '.'.repeat(32));

test.describe('the editor', () => {
    test('refuses a name that is in use, however it is spelled', async ({ demo }) => {
        await tap(demo, 'open-ads');
        await makeAd(demo, 'Bakery');
        await makeAd(demo, 'Caf\u00e9');
        await tap(demo, 'ad-new');
        for (const name of ['bakery ', 'CAFE\u0301', 'Ｂａｋｅｒｙ']) {
            await type(demo, { 'ad-name': 'Free' });
            await expect(demo.getByText('Name already used')).toHaveCount(0);
            await type(demo, { 'ad-name': name });
            await tap(demo, 'ad-save');
            await expect(demo.getByText('Name already used')).toBeVisible();
        }
        await type(demo, { 'ad-name': 'Butcher', 'ad-duration': '61' });
        await tap(demo, 'ad-save');
        await expect(demo.getByText('Enter a whole number from 3 to 60')).toBeVisible();
        await type(demo, { 'ad-duration': '60' });
        await tap(demo, 'ad-save');
        await listed(demo, ['Bakery', 'Café', 'Butcher']);
    });

    test('asks before unsaved changes are left, and only then', async ({ demo }) => {
        await tap(demo, 'open-ads');
        await makeAd(demo, 'Bakery', 3, RED_AND_BLUE);
        await tap(demo, 'ad-open', 'element-logo');
        await back(demo);
        await tap(demo, 'ad-open');
        await type(demo, { 'ad-text': 'Hot pies' });
        await back(demo);
        await tap(demo, 'cancel');
        await expect(demo.getByTestId('ad-text')).toHaveValue('Hot pies');
        await back(demo);
        await tap(demo, 'confirm', 'ad-open');
        await expect(demo.getByTestId('ad-text')).toHaveValue('');
    });

    test('says when text won’t fit, can’t be read or is too long', async ({ demo }) => {
        await tap(demo, 'open-ads', 'ad-new', 'ad-text-more', 'element-colour-001a70');
        await type(demo, { 'ad-name': 'Bakery', 'ad-text': 'Hot pies and cakes '.repeat(25) });
        await expect(demo.getByTestId('warning-fit')).toBeVisible();
        await expect(demo.getByTestId('warning-contrast')).toBeVisible();
        await type(demo, { 'ad-text': 'x'.repeat(501) });
        await tap(demo, 'ad-save');
        await expect(demo.getByText('Use at most 500 characters')).toBeVisible();
        await type(demo, { 'ad-text': 'Hot pies' });
        await tap(demo, 'ad-background-ffffff');
        await expect(demo.getByTestId(/^warning-/)).toHaveCount(0);
        await tap(demo, 'ad-save');
        await listed(demo, ['Bakery']);
    });

    test('arranges a logo and text by itself, until something is moved', async ({ demo }) => {
        await tap(demo, 'open-ads', 'ad-new');
        await type(demo, { 'ad-text': 'Hot pies' });
        await choosePicture(demo, RED_AND_BLUE);
        await tap(demo, 'confirm');
        await expect(demo.getByTestId('arrange-beside')).toBeChecked();
        await shows(boxOf(demo, 'text'), /67 by 58 at 58, 3/);
        await drag(demo, boxOf(demo, 'text'), 90, 60);
        await shows(boxOf(demo, 'text'), /67 by 58 at 61, 6/);
        await drag(demo, demo.getByTestId('handle-top-left'), 55, 55);
        await shows(boxOf(demo, 'text'), /47 by 38 at 81, 26/);
        await type(demo, { 'ad-text': 'Cakes', 'element-x': '500' });
        await shows(boxOf(demo, 'text'), /Cakes, 47 by 38 at 81, 26/);
        await tap(demo, 'arrange-over');
        await shows(boxOf(demo, 'logo'), /122 by 33 at 3, 3/);
        await tap(demo, 'arrange-text', 'confirm');
        await expect(boxOf(demo, 'logo')).toHaveCount(0);
    });

    test('keeps the ad when a file is no picture', async ({ demo }) => {
        await tap(demo, 'open-ads', 'ad-new');
        await type(demo, { 'ad-name': 'Bakery', 'ad-text': 'Hot pies' });
        await choosePicture(demo, { ...RED_AND_BLUE, buffer: Buffer.from('Dear committee,') });
        await expect(demo.getByTestId('logo-problem')).toHaveText(/not a picture/);
        await shows(demo.getByTestId('canvas'), 'Hot pies');
        await tap(demo, 'ad-save');
        await listed(demo, ['Bakery']);
    });

    test('offers only red levels on a red board', async ({ page, newBoard }) => {
        await connect(page, await newBoard({ args: ['--colour', 'red'] }));
        await tap(page, 'open-ads', 'ad-new', 'ad-text-more');
        for (const name of ['Colour', 'Background']) {
            const swatches = page.getByRole('radiogroup', { name }).getByRole('radio');
            const names = await swatches.evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel));
            expect(names).toEqual(['Off', 'Dim red', 'Medium red', 'Bright red']);
        }
    });
});

test.describe('a logo on the LEDs', () => {
    const wide = (bytes: number[]) => bytes.flatMap((byte) => [byte, byte]);
    const PNGS: [string, PictureFile, string[]][] = [
        ['a square one is 64×64 and centred', RED_AND_BLUE, squareOf('r', 'b')],
        ['see-through', halvesPng('rgba', [0, 255, 0, 255], [255, 255, 255, 0]), squareOf('g', '.')],
        ['greyscale', halvesPng('grey', [0], [255]), squareOf('.', 'w')],
        ['palette', halvesPng('palette', [1], [0], { palette: [255, 0, 0, 0, 255, 0] }), squareOf('g', 'r')],
        ['16-bit', halvesPng('rgb', wide([0, 0, 255]), wide([0, 255, 0]), { depth: 16 }), squareOf('b', 'g')],
    ];
    for (const [name, file, rows] of PNGS) {
        test(`PNG: ${name}`, async ({ page, newBoard, leds }) => {
            await connect(page, await newBoard({ args: ['--output', leds.url] }));
            await gameWithAds(page, ['Bakery'], 60, file);
            await tap(page, 'play-ads');
            await expect.poll(() => letters(leds)).toEqual(rows);
        });
    }

    test('a 48-megapixel JPEG is turned as its EXIF says', async ({ page, newBoard, leds }) => {
        await connect(page, await newBoard({ args: ['--output', leds.url] }));
        await gameWithAds(page, ['Bakery'], 60, await halvesJpeg(page, 8000, 6000, 6));
        await tap(page, 'play-ads');
        const row = (letter: string) => '.'.repeat(40) + letter.repeat(48) + '.'.repeat(40);
        await expect.poll(() => [0, 30, 33, 63].map((y) => letters(leds)[y])).toEqual([...'rrbb'].map(row));
    });

    test('the crop is zoomed and dragged', async ({ page, newBoard, leds }) => {
        await connect(page, await newBoard({ args: ['--output', leds.url] }));
        await startGame(page, 'soccer');
        await tap(page, 'play-ads');
        await type(page, { 'ad-name': 'Bakery' });
        await choosePicture(page, RED_AND_BLUE);
        while ((await page.getByTestId('crop-zoom').textContent()) !== '400%') await tap(page, 'crop-zoom-up');
        await drag(page, page.getByTestId('crop-frame'), 150, 0);
        await tap(page, 'crop-right', 'confirm', 'ad-save', 'play-ads');
        await expect.poll(() => letters(leds)).toEqual(Array(64).fill('r'.repeat(128)));
    });

    test('on a red board its threshold is adjusted and inverted', async ({ page, newBoard, leds }) => {
        await connect(page, await newBoard({ args: ['--colour', 'red', '--output', leds.url] }));
        await startGame(page, 'soccer');
        await tap(page, 'play-ads');
        await type(page, { 'ad-name': 'Bakery' });
        await choosePicture(page, halvesPng('grey', [60], [200]));
        await tap(page, 'confirm');
        const invert = page.getByTestId('logo-invert');
        await invert.click();
        if (!(await invert.isChecked())) await invert.click();
        await tap(page, 'logo-threshold-up', 'ad-save', 'play-ads');
        await expect.poll(() => letters(leds)).toEqual(squareOf('r', '.'));
    });
});

test.describe('the list', () => {
    test('duplicates, reorders and switches ads, and a break follows it', async ({ phone, board }) => {
        await tap(phone, 'open-ads');
        await makeAd(phone, 'Bakery');
        await makeAd(phone, 'Vet');
        await phone.getByLabel('Duplicate Bakery').click();
        await listed(phone, ['Bakery', 'Bakery 2', 'Vet']);
        await phone.getByLabel('Move Vet up').click();
        await listed(phone, ['Bakery', 'Vet', 'Bakery 2']);
        await phone.getByLabel('Move Vet up').click();
        await listed(phone, ['Vet', 'Bakery', 'Bakery 2']);
        await drag(phone, phone.getByTestId('ad-drag').last(), 0, -290);
        await listed(phone, ['Bakery 2', 'Vet', 'Bakery']);
        await phone.getByLabel('Bakery 2 in rotation').click();
        await back(phone);
        await startGame(phone, 'soccer');
        await tap(phone, 'play-ads');
        await expect(phone.getByTestId('scene-notice')).toHaveText(/Ad 1 of 2: Vet/);
        await boardShows(board, { scene: 'ad', text: 'Bakery' });
    });

    test('is reordered by a drag after it has been changed and scrolled', async ({ demo }) => {
        await tap(demo, 'open-ads');
        await makeAd(demo, 'Ad');
        for (let copy = 0; copy < 8; copy++) await demo.getByLabel('Duplicate Ad', { exact: true }).click();
        await demo.getByLabel('Move Ad 2 up').click();
        await listed(demo, ['Ad', ...[9, 8, 7, 6, 5, 4, 2, 3].map((copy) => `Ad ${copy}`)]);
        await drag(demo, demo.getByTestId('ad-drag').last(), 0, -250);
        await listed(demo, ['Ad', ...[9, 8, 7, 6, 5, 3, 4, 2].map((copy) => `Ad ${copy}`)]);
    });

    test('says where an ad is in use before deleting it', async ({ demo }) => {
        await tap(demo, 'open-ads');
        await makeAd(demo, 'Bakery');
        await back(demo);
        await tap(demo, 'mode-sign', 'program-new');
        await type(demo, { 'program-name': 'Sponsors' });
        await tap(demo, 'page-add-ad', 'page-ad', 'program-save');
        await expect(demo.getByTestId('program-save')).toHaveCount(0);
        await back(demo);
        await tap(demo, 'open-ads', 'ad-delete');
        await expect(demo.getByText(/will be taken out of the program “Sponsors”/)).toBeVisible();
        await tap(demo, 'confirm');
        await expect(demo.getByText('No ads yet')).toBeVisible();
    });

    test('shows each ad’s own pixels', async ({ demo }) => {
        await tap(demo, 'open-ads');
        await makeAd(demo, 'Bakery', 3, await halvesJpeg(demo, 200, 200, 6));
        const colours = await demo
            .getByTestId('ad-thumbnail')
            .locator('img')
            .evaluate(async (picture: HTMLImageElement) => {
                await picture.decode();
                const pen = new OffscreenCanvas(128, 64).getContext('2d')!;
                pen.drawImage(picture, 0, 0, 128, 64);
                return [
                    [10, 10],
                    [64, 10],
                    [64, 54],
                ].map(([x, y]) =>
                    [...pen.getImageData(x!, y!, 1, 1).data].map((level) => Math.round(level / 255)).join(''),
                );
            });
        expect(colours).toEqual(['0001', '1001', '0011']);
    });
});

test.describe('a break', () => {
    test('plays two 5 s ads on the demo board, then the scores', async ({ demo }) => {
        await gameWithAds(demo, ['Bakery', 'Vet'], 5);
        await demo.clock.install();
        await demo.clock.pauseAt(Date.now() + 1000);
        await tap(demo, 'play-ads');
        for (const [ms, label] of [
            [4800, 'Bakery'],
            [400, 'Vet'],
            [4600, 'Vet'],
            [400, /Home/i],
        ] as const) {
            await demo.clock.runFor(ms);
            await shows(preview(demo), label);
        }
    });

    test('plays them on a real board, which has a score made meanwhile', async ({ phone, board }) => {
        await gameWithAds(phone, ['Bakery', 'Vet'], 5);
        await tap(phone, 'play-ads', 'home-plus');
        await boardShows(board, { scene: 'ad', text: 'Bakery' });
        await boardShows(board, { scene: 'ad', text: 'Vet' });
        await expect(phone.getByTestId('scene-notice')).toHaveText(/Ad 2 of 2: Vet · 0:0\d left/);
        await boardShows(board, { scene: 'scores', homeScore: '1' });
    });

    test('is ended early, or ends by itself with the phone gone', async ({ phone, board }) => {
        await gameWithAds(phone, ['Bakery'], 6);
        await tap(phone, 'play-ads');
        await boardShows(board, { scene: 'ad' });
        await tap(phone, 'show-scores');
        await boardShows(board, { scene: 'scores' });
        await tap(phone, 'play-ads');
        await boardShows(board, { scene: 'ad' });
        await phone.close();
        await boardShows(board, { scene: 'scores' });
    });
});

test.describe('proof of play', () => {
    const openPlays = async (page: Page) => {
        await back(page);
        await back(page);
        await tap(page, 'open-ads', 'open-plays');
    };

    test('counts whole plays, shares them as text, and resets after asking', async ({ phone, board }) => {
        await gameWithAds(phone, ['=1+1', 'Café, "Rosa"'], 3);
        await tap(phone, 'play-ads');
        await boardShows(board, { text: 'Café, "Rosa"' });
        await boardShows(board, { scene: 'scores' });
        await tap(phone, 'play-ads', 'show-scores');
        await openPlays(phone);
        await expect(phone.getByTestId('plays-row')).toHaveText([/1 play · 3 s/, /1 play · 3 s/]);

        const [download] = await Promise.all([phone.waitForEvent('download'), tap(phone, 'plays-share')]);
        expect(readFileSync(await download.path(), 'utf8').split('\r\n')).toEqual([
            '\ufeffAd,Plays,Seconds,From,To,Board',
            expect.stringMatching(/^"'=1\+1",1,3,/),
            expect.stringMatching(/^"Café, ""Rosa""",1,3,/),
        ]);
        await tap(phone, 'plays-reset', 'confirm');
        await expect(phone.getByTestId('plays-row')).toHaveText([/0 plays/, /0 plays/]);
    });

    test('never counts demo plays', async ({ demo }) => {
        await gameWithAds(demo, ['Bakery'], 3);
        await tap(demo, 'play-ads');
        await shows(preview(demo), 'Bakery');
        await shows(preview(demo), /Home/i);
        await openPlays(demo);
        await expect(demo.getByText('Demo plays never count')).toBeVisible();
        await demo.getByText('Connect to a board').click();
        await tap(demo, 'connect-found');
        await expect(demo.getByTestId('connection-chip')).toHaveText(/Connected/);
        await tap(demo, 'open-ads', 'open-plays');
        await expect(demo.getByTestId('plays-row')).toHaveText(/0 plays/);
    });

    test('says what to do while the board is offline', async ({ page, board }) => {
        const relay = await startRelay(board);
        await connect(page, relay);
        await tap(page, 'open-ads', 'open-plays');
        await expect(page.getByText('Nothing to count yet')).toBeVisible();
        await relay.close();
        await expect(page.getByText(/join its Wi-Fi/)).toBeVisible();
    });
});

for (const colorScheme of ['light', 'dark'] as const) {
    test(`the screens have no serious access faults in ${colorScheme}`, async ({ phone }) => {
        const check = async () => expect(await seriousFindings(phone)).toEqual([]);
        await phone.emulateMedia({ colorScheme });
        await tap(phone, 'open-ads', 'ad-new');
        await type(phone, { 'ad-name': 'Bakery', 'ad-text': 'Hot pies' });
        await choosePicture(phone, RED_AND_BLUE);
        await phone.getByTestId('crop-frame').waitFor();
        await check();
        await tap(phone, 'confirm', 'element-text');
        await check();
        await tap(phone, 'ad-save');
        await listed(phone, ['Bakery']);
        await check();
        await tap(phone, 'open-plays');
        await phone.getByTestId('plays-row').waitFor();
        await check();
    });
}

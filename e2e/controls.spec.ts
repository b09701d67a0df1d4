import type { Page } from '@playwright/test';

import { startDdpReceiver } from '../test/ddpReceiver';
import { startRelay } from '../test/relay';

import { back, boardShows, connect, expect, startGame, tap, test, type } from './fixtures';
import { addBoard } from './setUp';

const stepDown = (page: Page, times: number) => tap(page, ...Array<string>(times).fill('brightness-down'));

/** From Home to Board Controls, with something on the board. */
async function openOverGame(page: Page) {
    await startGame(page, 'soccer');
    await back(page);
    await back(page);
    await tap(page, 'open-controls');
}

async function addTime(page: Page, time: string, stepsDown: number) {
    await tap(page, 'schedule-add');
    await type(page, { 'schedule-time': time });
    await tap(page, ...Array<string>(stepsDown).fill('schedule-level-down'), 'schedule-save');
}

const hoursFromNow = (hours: number) => new Date(Date.now() + hours * 3_600_000).toTimeString().slice(0, 5);

test('brightness 20 is acknowledged and stays, and the LEDs follow every control', async ({ page, newBoard }) => {
    const leds = await startDdpReceiver();
    const board = await newBoard({ args: ['--output', leds.url] });
    const brightest = () => leds.latest?.rgb.reduce((most, value) => Math.max(most, value), 0);
    await connect(page, board);
    await openOverGame(page);
    await expect.poll(brightest).toBe(255);

    await stepDown(page, 16);
    await expect.poll(board.showing).toMatchObject({ brightness: 20 });
    await expect(page.getByTestId('brightness-receipt')).toHaveText('Confirmed by the board');
    await expect(page.getByTestId('brightness-value')).toHaveText('20');
    await expect.poll(brightest).toBe(51);

    await tap(page, 'power-toggle');
    await expect.poll(brightest).toBe(0);
    await expect(page.getByTestId('power-toggle')).not.toBeChecked();
    await tap(page, 'power-toggle');
    await expect.poll(brightest).toBe(51);
    await tap(page, 'clean-screen');
    await boardShows(board, { scene: 'blank' });
    await expect.poll(brightest).toBe(0);
    await leds.close();
});

test('the demo board follows the slider, the steps, power and clean screen', async ({ demo }) => {
    await openOverGame(demo);
    const [preview, value] = [demo.getByTestId('board-preview'), demo.getByTestId('brightness-value')];
    const light = async () => (await preview.screenshot()).toString('base64');
    await expect(preview).toHaveAccessibleName(/Home/);
    const bright = await light();

    const track = (await demo.getByTestId('brightness-slider').boundingBox())!;
    const y = track.y + track.height / 2;
    await demo.mouse.move(track.x + track.width - 10, y);
    await demo.mouse.down();
    await demo.mouse.move(track.x - 20, y, { steps: 6 });
    await demo.mouse.up();
    await expect(value).toHaveText('1');
    await expect.poll(light).not.toBe(bright);
    await tap(demo, 'brightness-down');
    await expect(value).toHaveText('1');
    await tap(demo, 'brightness-up');
    await expect(value).toHaveText('5');

    await tap(demo, 'power-toggle');
    await expect(preview).toHaveAccessibleName('Display off');
    await tap(demo, 'power-toggle', 'clean-screen');
    await expect(preview).toHaveAccessibleName('Blank');
});

test('quick taps all count on a slow link, and the level never jumps back', async ({ page, board }) => {
    const wifi = await startRelay(board);
    await connect(page, wifi);
    await tap(page, 'open-controls');
    await expect(page.getByTestId('brightness-value')).toHaveText('100');
    wifi.delayMs = 200;
    const seen = await page.getByTestId('brightness-value').evaluateHandle((value) => {
        const levels: number[] = [];
        const note = () => levels.push(Number(value.textContent));
        new MutationObserver(note).observe(value, { subtree: true, characterData: true, childList: true });
        return levels;
    });
    await page.getByTestId('brightness-down').evaluate((button: HTMLElement) => [1, 2, 3, 4].map(() => button.click()));
    await stepDown(page, 4);
    await expect.poll(board.showing).toMatchObject({ brightness: 60 });
    await expect(page.getByTestId('brightness-receipt')).toHaveText('Confirmed by the board');
    const levels = await seen.jsonValue();
    expect(levels).toEqual([...levels].sort((a, b) => b - a));
    expect(levels.at(-1)).toBe(60);
    await wifi.close();
});

test('the board applies the schedule, and a manual level holds over it', async ({ phone, board }) => {
    await tap(phone, 'open-controls');
    await addTime(phone, hoursFromNow(-2), 6);
    await addTime(phone, hoursFromNow(2), 1);
    await expect(phone.getByTestId('schedule-toggle')).toBeChecked();
    await expect.poll(board.showing).toMatchObject({ brightness: 70 });
    await expect(phone.getByTestId('brightness-value')).toHaveText('70');

    await stepDown(phone, 1);
    await expect.poll(board.showing).toMatchObject({ brightness: 65 });
    await phone.getByTestId('schedule-row').filter({ hasText: 'Brightness 70' }).click();
    await tap(phone, 'schedule-level-up', 'schedule-save');
    await expect.poll(board.showing).toMatchObject({ brightness: 75 });
    await tap(phone, 'schedule-toggle');
    await expect.poll(board.showing).toMatchObject({ brightness: 65 });
});

test('a row with no time, or the time of another, stays open and says why', async ({ demo }) => {
    await tap(demo, 'open-controls');
    await addTime(demo, '09:00', 0);
    await addTime(demo, '09:00', 2);
    await expect(demo.getByRole('alert')).toHaveText('Two rows have the same time');
    await type(demo, { 'schedule-time': '' });
    await expect(demo.getByRole('alert')).toHaveText('Enter the hour and the minutes');
    await type(demo, { 'schedule-time': '08:00' });
    await tap(demo, 'schedule-save');
    await expect(demo.getByTestId('schedule-row')).toHaveText([/8:00.*Brightness 90/, /9:00.*Brightness 100/]);
    await demo.getByTestId('schedule-delete').first().click();
    await tap(demo, 'confirm');
    await expect(demo.getByTestId('schedule-row')).toHaveText([/9:00/]);
});

test('a schedule edited offline outlasts a restart of the app, and is sent on reconnect', async ({
    demo,
    newBoard,
}) => {
    const board = await newBoard();
    await addBoard(demo, board);
    await board.kill();
    await tap(demo, 'open-controls');
    await addTime(demo, '07:00', 10);
    await expect(demo.getByTestId('schedule-receipt')).toHaveText('Will send on reconnect');

    await demo.reload();
    await tap(demo, 'open-controls');
    await expect(demo.getByTestId('schedule-row')).toHaveText(/Brightness 50/);
    await board.restart();
    await expect.poll(board.showing).toMatchObject({ brightness: 50 });
});

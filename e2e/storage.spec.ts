import type { Page } from '@playwright/test';

import { appUrl, boardShows, expect, startGame, tap, test } from './fixtures';

const homeScore = (page: Page) => page.getByTestId('home-score');
const stored = (page: Page) => page.evaluate(() => ({ ...localStorage }));
const isSaved = (page: Page, score: number) =>
    expect.poll(async () => JSON.parse((await stored(page))['play.1']).game?.homeScore).toBe(score);

/** Scores 1-0, and changes the stored game while the app is closed. Gives all that was stored before the change. */
async function spoil(page: Page, board: { port: number }, change: (text: string) => string) {
    await startGame(page, 'netball');
    await tap(page, 'home-plus');
    await isSaved(page, 1);
    await page.goto(`${appUrl(board)}api/board`);
    const before = await stored(page);
    await page.evaluate((text) => localStorage.setItem('play.1', text), change(before['play.1']));
    await page.goto(appUrl(board));
    return before;
}

test('data from a newer version is left as it is, and Retry opens it once it can be read', async ({ demo, board }) => {
    const newer = (text: string) => text.replace('"version":1', '"version":2');
    const before = await spoil(demo, board, newer);
    await expect(demo.getByText('Update the app')).toBeVisible();
    expect(await stored(demo)).toEqual({ ...before, 'play.1': newer(before['play.1']) });
    await demo.evaluate((text) => localStorage.setItem('play.1', text), before['play.1']);
    await tap(demo, 'storage-retry');
    await expect(homeScore(demo)).toHaveText('1');
});

test('Start fresh keeps the unreadable copy and all other data', async ({ demo, board }) => {
    await spoil(demo, board, () => '{"game":');
    await tap(demo, 'storage-retry');
    await expect(demo.getByText('could not read the game in play')).toBeVisible();
    await tap(demo, 'storage-fresh');
    await expect(demo.getByTestId('connection-chip')).toHaveText(/Demo/);
    await startGame(demo, 'soccer');
    await tap(demo, 'home-plus', 'home-plus');
    await expect.poll(async () => (await stored(demo))['play.2']).toContain('"homeScore":2');
    await demo.reload();
    await expect(homeScore(demo)).toHaveText('2');
    expect((await stored(demo))['play.1']).toBe('{"game":');
});

test('full storage is shown, the board goes on, and the score is saved once there is room', async ({
    phone,
    board,
}) => {
    await startGame(phone, 'netball');
    await isSaved(phone, 0);
    await phone.evaluate(() => {
        for (let length = 2 ** 23; length >= 1; length /= 2) {
            try {
                localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(length));
            } catch {}
        }
    });
    await tap(phone, 'home-plus', 'home-plus');
    await expect(phone.getByTestId('save-banner')).toBeVisible();
    await boardShows(board, { homeScore: '2' });
    await phone.evaluate(() => localStorage.removeItem('filler'));
    await expect(phone.getByTestId('save-banner')).toBeHidden();
    await isSaved(phone, 2);
});

test('one tab keeps the score at a time, and a tap in the moment of handover is not lost', async ({
    demo: first,
    board,
    context,
}) => {
    await startGame(first, 'netball');
    await tap(first, 'home-plus');
    // This tap comes as the other tab asks for the storage, before the app hears of that.
    await first.addInitScript(() => {
        const tapOnce = () => document.querySelector<HTMLElement>('[data-testid=home-plus]')?.click();
        window.BroadcastChannel = class extends BroadcastChannel {
            constructor(name: string) {
                super(name);
                this.addEventListener('message', tapOnce, { once: true });
            }
        };
    });
    await isSaved(first, 1);
    await first.reload();
    await expect(homeScore(first)).toHaveText('1');

    const second = await context.newPage();
    await second.goto(appUrl(board));
    await expect(first.getByText('Open in another tab')).toBeVisible();
    await expect(homeScore(second)).toHaveText('2');
    await tap(second, 'home-plus');
    await tap(first, 'use-this-tab');
    await expect(homeScore(first)).toHaveText('3');
    await expect(second.getByText('Open in another tab')).toBeVisible();
});

test('a tab that has crashed does not keep the app from opening', async ({ demo, board }) => {
    await demo.goto(`${appUrl(board)}api/board`);
    await demo.evaluate(() => localStorage.setItem('led-scoreboard-tab', 'left behind'));
    await demo.goto(appUrl(board));
    await expect(demo.getByTestId('mode-simple').or(demo.getByTestId('connect-demo')).last()).toBeVisible();
});

test('a tab out of view leaves no mark for the next one to wait on', async ({ demo }) => {
    const markWhen = (hidden: boolean) =>
        demo.evaluate((value) => {
            Object.defineProperty(document, 'hidden', { value, configurable: true });
            document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
            return localStorage.getItem('led-scoreboard-tab');
        }, hidden);
    expect(await markWhen(true)).toBeNull();
    expect(await markWhen(false)).not.toBeNull();
});

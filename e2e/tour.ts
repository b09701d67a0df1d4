/** A walk through every screen, with a club's real-looking records. */
import type { Page } from '@playwright/test';

import { appUrl, back, tap, type } from './fixtures';
import { importSample } from './setUp';

/** Starts from a first launch, and calls `look` with each screen in view. */
export async function tour(page: Page, board: { port: number }, look: (name: string) => Promise<void>) {
    const visit = async (name: string, ...ids: string[]) => {
        await tap(page, ...ids.slice(0, -1));
        await page.getByTestId(ids.at(-1)!).first().waitFor();
        await look(name);
    };
    const first = (id: string) => page.getByTestId(id).first().click();
    const backTimes = async (count: number) => {
        for (let step = 0; step < count; step++) await back(page);
    };

    await page.goto(appUrl(board));
    await visit('connect', 'connect-found');
    await tap(page, 'connect-found', 'open-ads');
    await visit('no-ads', 'ad-new');
    await back(page);
    await importSample(page);
    await visit('sports', 'mode-simple', 'sport-afl');
    await tap(page, 'sport-basketball');
    await visit('team', 'home-name', 'team-known');
    await first('team-known');
    await tap(page, 'away-name');
    await page.getByTestId('team-known').last().click();
    await visit('score', 'home-score', 'typed-score');
    await type(page, { 'typed-score': '47', 'typed-fouls': '2' });
    await tap(page, 'score-save', 'period-next', 'away-score');
    await type(page, { 'typed-score': '41', 'typed-fouls': '3' });
    await visit('clock', 'score-save', 'clock-edit', 'clock-input');
    await type(page, { 'clock-input': '7:42' });
    await visit('scoring', 'clock-save', 'home-add-3', 'home-fouls-plus', 'shot-reset-short', 'away-add-2', 'undo');
    await tap(page, 'game-sheet');
    await page.getByTestId('game-finish').click({ trial: true });
    await look('sheet');
    await visit('format', 'open-format', 'format-save');
    await backTimes(3);
    await visit('home', 'mode-simple');
    await tap(page, 'mode-simple', 'resume-game', 'game-sheet', 'game-finish', 'new-game');
    await visit('past-games', 'open-past-games', 'period-table');
    await backTimes(2);

    await visit('ads', 'open-ads', 'ad-open');
    await first('ad-open');
    await visit('ad-editor', 'ad-save');
    await back(page);
    await visit('proof-of-play', 'open-plays', 'plays-row');
    await backTimes(2);

    await tap(page, 'mode-sign');
    await type(page, { 'message-text': 'Canteen closes at 3' });
    await visit('sign', 'program-start', 'program-stop');
    await visit('program-editor', 'program-open', 'page-open');
    await visit('page', 'page-add-text', 'page-save');
    await tap(page, 'cancel');
    await backTimes(2);

    await visit('layouts', 'mode-advanced', 'layout-row');
    await visit('layout-editor', 'layout-row', 'element-homeScore');
    await backTimes(2);
    await visit('controls', 'open-controls', 'brightness-value');
    await back(page);
    await visit('settings', 'open-settings', 'delete-all');
    await visit('question', 'delete-all', 'confirm');
}

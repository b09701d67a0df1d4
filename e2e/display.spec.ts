import { chromium, expect, type Page, test } from '@playwright/test';
import UPNG from 'upng-js';

import { type BoardProcess, startBoard } from '../test/boardProcess';
import { logo, logoAd, message, program } from '../test/boardRequests';
import { RawPhone } from '../test/rawPhone';

const [RED, GREEN, BLUE, BLACK] = ['ff0000', '00c800', '010264', '000000'];

let board: BoardProcess;
let phone: RawPhone;

test.beforeEach(async () => {
    board = await startBoard();
    phone = await RawPhone.pair(board);
    await phone.do(logo('stripes', 128, 64));
    await phone.do(program([logoAd('stripes')], 3600));
});
test.afterEach(() => board.stop());

const open = (page: Page, query = '') => page.goto(`http://127.0.0.1:${board.port}/display${query}`);

/** The screen's colours at these distances along one row. */
async function coloursAt(page: Page, y: number, ...xs: number[]) {
    const image = UPNG.decode(new Uint8Array(await page.screenshot({ scale: 'device' })).buffer);
    const rgba = Buffer.from(UPNG.toRGBA8(image)[0]);
    return xs.map((x) => rgba.subarray((y * image.width + x) * 4).toString('hex', 0, 3));
}

test.describe('on a TV', () => {
    test.use({ viewport: { width: 1280, height: 720 }, deviceScaleFactor: 1, isMobile: false });

    test('the picture fills the screen with sharp pixels', async ({ page }) => {
        await open(page);
        await expect
            .poll(() => coloursAt(page, 40, 0, 9, 10, 19, 20, 1279))
            .toEqual([RED, RED, GREEN, GREEN, BLUE, GREEN]);
        expect(await coloursAt(page, 39, 0)).toEqual([BLACK]);
    });

    test('it goes black when the board hangs or dies, and comes back by itself', async ({ page }) => {
        const shows = (colour: string) =>
            expect.poll(() => coloursAt(page, 40, 0), { timeout: 20_000 }).toEqual([colour]);
        await open(page);
        await shows(RED);
        process.kill(board.pid, 'SIGSTOP');
        await shows(BLACK).finally(() => process.kill(board.pid, 'SIGCONT'));
        await shows(RED);
        await board.kill();
        await shows(BLACK);
        await board.restart();
        await shows(RED);
    });

    test('markup in a message never reaches the page', async ({ page }) => {
        await open(page);
        await expect.poll(() => coloursAt(page, 40, 0)).toEqual([RED]);
        const before = await page.content();
        await phone.do(message('<img src=x>'));
        await expect.poll(() => coloursAt(page, 40, 0)).toEqual([BLACK]);
        expect(await page.content()).toBe(before);
    });
});

test.describe('pinned', () => {
    test.use({ viewport: { width: 640, height: 360 }, deviceScaleFactor: 2, isMobile: false });

    test('each LED is one pixel of the screen, from the top left', async ({ page }) => {
        await open(page, '?pin');
        await expect.poll(() => coloursAt(page, 0, 0, 1, 2, 127, 128)).toEqual([RED, GREEN, BLUE, GREEN, BLACK]);
    });
});

test.describe('the siren', () => {
    /** Logs whether sound reaches the speakers. Asking the page would count as a tap. */
    function listenIn() {
        const { connect } = AudioNode.prototype;
        let analyser: AnalyserNode | undefined;
        AudioNode.prototype.connect = function (target) {
            connect.call(this, (analyser ??= new AnalyserNode(this.context)));
            return connect.call(this, target);
        };
        setInterval(() => {
            const samples = new Float32Array(256);
            analyser?.getFloatTimeDomainData(samples);
            console.log(samples.some(Boolean) ? 'sound' : 'silence');
        }, 20);
    }

    async function listen(policy: string, query: string, check: (page: Page, heard: string[]) => Promise<void>) {
        const args = [`--autoplay-policy=${policy}`];
        const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH, args });
        const page = await browser.newPage();
        const heard: string[] = [];
        page.on('console', (line) => heard.push(line.text()));
        await page.addInitScript(listenIn);
        await open(page, query);
        await phone.do({ type: 'siren', ms: 3000 });
        await check(page, heard).finally(() => browser.close());
    }

    async function expectSilence(heard: string[]) {
        await expect.poll(() => heard.length).toBeGreaterThan(50);
        expect(heard).not.toContain('sound');
    }

    test('sounds with no tap in a kiosk, and stops', () =>
        listen('no-user-gesture-required', '', async (_page, heard) => {
            await expect.poll(() => heard).toContain('sound');
            await phone.do({ type: 'siren', ms: 0 });
            await expect.poll(() => heard.at(-1)).toBe('silence');
        }));

    test('sounds after one tap elsewhere', () =>
        listen('document-user-activation-required', '', async (page, heard) => {
            await expectSilence(heard);
            await page.mouse.click(10, 10);
            await phone.do({ type: 'siren', ms: 3000 });
            await expect.poll(() => heard).toContain('sound');
        }));

    test('is silent with ?mute', () =>
        listen('no-user-gesture-required', '?mute', (_page, heard) => expectSilence(heard)));
});

import { expect, seriousFindings, test } from './fixtures';
import { tour } from './tour';

for (const colorScheme of ['light', 'dark']) {
    test(`no screen has a serious access finding in ${colorScheme}`, async ({ page, board }) => {
        await page.emulateMedia({ colorScheme });
        await tour(page, board, async (name) => expect.soft(await seriousFindings(page), name).toEqual([]));
    });
}

test('on a small phone, every control is large enough for a thumb and none runs off the side', async ({
    page,
    board,
}) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await tour(page, board, async (name) => {
        const faulty = await page
            .locator('button, input, textarea, [role=radio], [role=switch]')
            .evaluateAll((controls) =>
                controls
                    // An element on the canvas is as large as it is on the board.
                    .filter((control) => control.checkVisibility() && !/ at \d+, \d+$/.test(control.ariaLabel))
                    .filter((control) => {
                        const { width, height, left, right } = control.getBoundingClientRect();
                        let scroller = control.parentElement;
                        while (scroller && getComputedStyle(scroller).overflowX !== 'auto')
                            scroller = scroller.parentElement;
                        return Math.min(width, height) < 44 || (!scroller && (left < 0 || right > innerWidth));
                    })
                    .map((control) => control.ariaLabel ?? control.textContent),
            );
        expect.soft(faulty, name).toEqual([]);
    });
});

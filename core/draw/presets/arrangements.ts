/** The ways a preset can be arranged. A box with no area is a slot that is left out. */
import type { Box } from '../../model/element';
import type { Side } from '../../model/game';

import { type Arrangement, columns, gapFor, lowered, narrowed, type Needs, type Plan, REST, rows, share } from './plan';

/** The widths of `FINAL`, `OVERS` and of two digits, in the smallest text. */
const WORD = 19;
const TWO_DIGITS = 7;

const bothSides = (home: Box, away: Box, planSide: (box: Box, side: Side) => Plan): Plan => ({
    ...planSide(home, 'home'),
    ...planSide(away, 'away'),
});

/** The period, timer and shot clock in a row. */
function clockRow(box: Box, gap: number, { timer, shotClock }: Needs): Plan {
    if (!timer) return { period: box };
    const periodWidth = share(box.w, shotClock ? 0.26 : 0.34, Math.min(WORD, box.w >> 1));
    const shotWidth = shotClock ? share(box.w, 0.18, TWO_DIGITS) : 0;
    const [period, clock, shot] = columns(box, gap, [periodWidth, REST, shotWidth]);
    return { period: lowered(period, share(box.h, 0.62, 7)), timer: clock, shotClock: shot };
}

/** A second line under its caption, if the box is high enough for both. */
function captionedDetail(box: Box, side: Side, { captioned }: Needs): Plan {
    const hasCaption = captioned && box.h >= 13 && box.w >= WORD;
    const [caption, detail] = rows(box, share(box.h, 0.08, 1), [hasCaption ? share(box.h, 0.27) : 0, REST]);
    return { [`${side}Caption`]: caption, [`${side}Detail`]: detail };
}

/** Names over scores, with the clock beneath and the second lines in the bottom corners. For boards near 2:1. */
export const sideBySide: Arrangement = (board, needs) => {
    const gap = gapFor(board);
    const hasFigures = needs.detail === 'figure';
    const isRoomy = board.h >= 44;
    const [names, scores, figures, foot] = rows(board, gap, [
        share(board.h, hasFigures && isRoomy ? 0.19 : 0.215, 6),
        REST,
        hasFigures ? share(board.h, 0.14) : 0,
        share(board.h, hasFigures ? 0.19 : 0.25),
    ]);
    const [homeName, awayName] = columns(names, gap + 1 - (board.w <= 128 ? gap - 1 : 0), [REST, REST]);
    const hasCorners = needs.detail === 'count';
    const cornerWidth = hasCorners ? share(board.w, 0.16, 9) : 0;
    const [homeCorner, clocks, awayCorner] = columns(foot, gap * 2, [cornerWidth, REST, cornerWidth]);

    // Between the scores go the shot clock and, where a word fits there, the period.
    const hasMiddlePeriod = isRoomy && needs.timer && !needs.long && board.w >= 96;
    const middleWidth = hasMiddlePeriod ? share(board.w, 0.17, WORD) : share(board.w, needs.shotClock ? 0.17 : 0.06, 1);
    const [homeScore, middle, awayScore] = columns(scores, gap, [REST, middleWidth, REST]);
    const [homeFigure, , awayFigure] = columns(figures, gap, [REST, middleWidth, REST]);
    const periodHeight = share(board.h, 0.13, 6);
    const [overShot, underPeriod] = rows(middle, gap, [hasMiddlePeriod ? share(middle.h, 0.36) : 0, REST]);
    const shot = lowered(underPeriod, share(middleWidth, 0.78));

    return {
        homeName,
        homeScore,
        awayName,
        awayScore,
        ...(hasFigures && { homeDetail: homeFigure, awayDetail: awayFigure }),
        ...(hasCorners && bothSides(homeCorner, awayCorner, (box, side) => captionedDetail(box, side, needs))),
        ...(hasMiddlePeriod
            ? { period: lowered(needs.shotClock ? overShot : middle, periodHeight), timer: clocks }
            : clockRow(needs.timer ? clocks : lowered(clocks, share(foot.h, 0.75, 7)), gap, {
                  ...needs,
                  shotClock: false,
              })),
        ...(needs.shotClock && { shotClock: narrowed(shot, middleWidth - 2 * (gap >> 1)) }),
    };
};

/** A team at each end and the clocks between them. For wide boards. */
export const clockBetween: Arrangement = (board, needs) => {
    const gap = gapFor(board);
    const [home, middle, away] = columns(board, gap * 3, [REST, share(board.w, needs.timer ? 0.3 : 0.2), REST]);
    const hasSharedCaption = needs.captioned && board.h >= 44;
    const detailHeight = needs.detail && board.h >= 24 ? share(board.h, 0.18) : 0;
    const planSide = (box: Box, side: Side): Plan => {
        const [name, score, detail] = rows(box, gap, [share(board.h, 0.215, 6), REST, detailHeight]);
        return { [`${side}Name`]: name, [`${side}Score`]: score, [`${side}Detail`]: detail };
    };
    const [clocks, caption] = rows(middle, gap, [REST, hasSharedCaption ? detailHeight : 0]);
    const periodHeight = share(board.h, needs.shotClock ? 0.15 : 0.22);
    const timerHeight = needs.timer ? Math.min(share(middle.w, 0.48), share(board.h, needs.shotClock ? 0.33 : 0.5)) : 0;
    const shotHeight = needs.shotClock ? share(board.h, hasSharedCaption ? 0.22 : 0.32) : 0;
    const spacing = needs.shotClock && hasSharedCaption ? gap : gap * 2;
    const heights = [periodHeight, timerHeight, shotHeight] as const;
    const stackHeight = heights.reduce((sum, height) => sum + (height && height + spacing), -spacing);
    const [period, timer, shotClock] = rows(lowered(clocks, stackHeight), spacing, heights);
    return {
        ...bothSides(home, away, planSide),
        period,
        timer,
        shotClock,
        caption: lowered(caption, share(board.h, 0.11)),
    };
};

/** The timer across the top, then the period and shot clock, then the teams. For square and upright boards. */
export const clockAbove: Arrangement = (board, needs) => {
    const gap = gapFor(board) + 1;
    const unit = Math.min(board.h, board.w * 1.25);
    const [timer, strip, teams] = rows(lowered(board, Math.round(unit)), gap, [
        needs.timer ? share(unit, needs.detail ? 0.22 : 0.27) : 0,
        share(unit, needs.shotClock || !needs.timer ? 0.14 : 0.11),
        REST,
    ]);
    const [period, shotClock] = columns(strip, gap, [REST, needs.shotClock ? REST : 0]);
    const [names, scores, details] = rows(teams, gap, [share(unit, 0.16), REST, needs.detail ? share(unit, 0.12) : 0]);
    const [homeName, awayName] = columns(names, gap - 1, [REST, REST]);
    const [homeScore, awayScore] = columns(scores, gap * 2, [REST, REST]);
    const captionWidth = needs.captioned && board.w >= 64 ? share(board.w, 0.3) : 0;
    const [homeDetail, caption, awayDetail] = columns(details, gap, [REST, captionWidth, REST]);
    return {
        homeName,
        homeScore,
        homeDetail,
        awayName,
        awayScore,
        awayDetail,
        period: lowered(period, share(unit, needs.timer ? 0.11 : 0.14)),
        timer,
        shotClock,
        caption: lowered(caption, share(unit, 0.06)),
    };
};

/** A row for each team, over the clocks. It has the most room for long names and long scores. */
function teamRows(board: Box, needs: Needs, planSide: (box: Box, side: Side, gap: number) => Plan): Plan {
    const gap = gapFor(board);
    const footHeight = share(Math.min(board.h, board.w * 0.7), needs.timer && board.h >= 44 ? 0.22 : 0.18);
    const [home, away, foot] = rows(board, board.h < 17 ? 0 : gap, [REST, REST, footHeight]);
    return { ...bothSides(home, away, (box, side) => planSide(box, side, gap)), ...clockRow(foot, gap, needs) };
}

/** In each row, the name over its second line and the score beside them. */
export const namesOverDetails: Arrangement = (board, needs) =>
    teamRows(board, needs, (box, side, gap) => {
        const scoreWidth = needs.long ? share(box.w, 0.5, 22) : share(box.w, 0.3, 11);
        const [left, score] = columns(box, gap * 2, [REST, scoreWidth]);
        const [name, under] = rows(left, gap, [REST, needs.detail ? share(box.h, 0.36) : 0]);
        const hasCaption = needs.captioned && under.w >= 44;
        const [caption, detail] = columns(under, gap, [hasCaption ? share(under.w, 0.45) : 0, REST]);
        return {
            [`${side}Name`]: name,
            [`${side}Score`]: score,
            [`${side}Caption`]: lowered(caption, share(under.h, 0.6)),
            [`${side}Detail`]: detail,
        };
    });

/** In each row, the name, the second line and the score. */
export const namesBesideDetails: Arrangement = (board, needs) =>
    teamRows(board, needs, (box, side, gap) => {
        const least = needs.detail === 'figure' ? 17 : 9;
        const detailWidth = needs.detail && box.w >= 56 ? share(box.w, least / 72, least) : 0;
        const scoreWidth = needs.long
            ? share(box.w, 0.35, 22)
            : share(box.w, needs.detail === 'figure' ? 0.22 : 0.28, 11);
        const [name, detail, score] = columns(box, gap, [REST, detailWidth, scoreWidth]);
        return {
            [`${side}Name`]: name,
            [`${side}Score`]: score,
            [`${side}Detail`]: lowered(detail, share(box.h, 0.55)),
        };
    });

import { isInside, overlaps } from '../model/box';
import { type Box, type Element, type ElementKind, FIT } from '../model/element';
import type { Size } from '../model/fields';
import { DEFAULT_TEAMS, type Game, newGame, SIDES } from '../model/game';
import type { Layout } from '../model/layout';
import { showsTimer } from '../model/readout';
import { scoringOf } from '../model/scoring';
import { SPORTS } from '../model/sport';

import { boundedCache } from './cache';
import { WHITE } from './colour';
import { clockAbove, clockBetween, namesBesideDetails, namesOverDetails, sideBySide } from './presets/arrangements';
import { type Arrangement, gapFor, nameRoom, type Needs, type Plan, type Slot } from './presets/plan';
import { typeset } from './text/typeset';

const AMBER = '#ffb000';
const GREEN = '#4cd96f';
const GREY = '#b4b4bb';

/** In the order that they are read out. */
const COLOURS: Record<Slot, string> = {
    homeName: WHITE,
    homeScore: WHITE,
    homeCaption: GREY,
    homeDetail: GREEN,
    awayName: WHITE,
    awayScore: WHITE,
    awayCaption: GREY,
    awayDetail: GREEN,
    caption: GREY,
    period: AMBER,
    timer: AMBER,
    shotClock: '#ff3020',
};

function needsOf(game: Game, timer: boolean): Needs {
    const { scoring, sideCount } = SPORTS[game.sportKey];
    const hasFigure = scoring === 'goalsAndBehinds' || scoring === 'innings';
    return {
        timer,
        shotClock: game.format.shot?.on === true,
        detail: hasFigure ? 'figure' : sideCount || scoring === 'sets' ? 'count' : null,
        captioned: scoringOf(game).detailLabel(game) !== null,
        long: scoring === 'innings',
    };
}

/** Best first, for names that fit any of them. */
function arrangementsFor({ widthPx, heightPx }: Size, { long }: Needs): Arrangement[] {
    const shape = widthPx / heightPx;
    const inRows = [namesOverDetails, namesBesideDetails];
    if (shape >= 2.6) return [clockBetween, ...inRows];
    if (long) return inRows;
    return [shape < 1.4 ? clockAbove : sideBySide, ...inRows];
}

const boxesOf = (plan: Plan): Box[] => Object.values(plan).filter(({ w, h }) => w > 0 && h > 0);

function isSound(plan: Plan, size: Size): boolean {
    const boxes = boxesOf(plan);
    return boxes.every((box, at) => isInside(box, size) && !boxes.slice(0, at).some((other) => overlaps(box, other)));
}

const LOSS_RANK = { none: 0, size: 0, word: 1, text: 2 };

function nameLoss({ homeName }: Plan, names: string[]): number {
    const lettered = typeset(names, nameRoom(homeName!), { face: 'scoreboard', fontSize: FIT });
    return Math.max(...lettered.map(({ text, loss }) => (text === '' ? 3 : LOSS_RANK[loss])));
}

function choosePlan(needs: Needs, names: string[], size: Size): Plan {
    const margin = (gapFor({ w: size.widthPx, h: size.heightPx }) >> 2) << 1;
    const board = { x: margin, y: margin, w: size.widthPx - 2 * margin, h: size.heightPx - 2 * margin };
    const plans = arrangementsFor(size, needs)
        .map((arrangement) => arrangement(board, needs))
        .filter((plan) => isSound(plan, size));
    return plans.reduce((best, plan) => (nameLoss(plan, names) < nameLoss(best, names) ? plan : best));
}

function elementsOf(plan: Plan, caption: string): Element[] {
    return (Object.keys(COLOURS) as Slot[]).flatMap((slot) => {
        const box = plan[slot];
        if (!box || box.w <= 0 || box.h <= 0) return [];
        const isCaption = /caption/i.test(slot);
        const kind = (isCaption ? 'text' : slot) as ElementKind;
        const text = isCaption ? caption : null;
        return { id: slot, kind, ...box, font: 'sans', fontSize: FIT, colour: COLOURS[slot], text, imageUri: null };
    });
}

const recent = boundedCache<Element[]>(128);

function planned(game: Game, needs: Needs, size: Size): Element[] {
    const names = [game.homeName, game.awayName];
    const caption = scoringOf(game).detailLabel(game)?.toUpperCase() ?? '';
    const key = JSON.stringify([needs, names, caption, size.widthPx, size.heightPx]);
    return recent(key, () => elementsOf(choosePlan(needs, names, size), caption));
}

/**
 * The preset for a game as it stands. It moves only between spells of play: for names that need more room, a break's
 * countdown where there is no game clock, a shoot-out, and the end of the game.
 */
export function presetElements(game: Game, size: Size): Element[] {
    const needs = needsOf(game, showsTimer(game));
    const hasDetail = SIDES.some((side) => scoringOf(game).detail(game, side) !== '');
    const shotClock = needs.shotClock && game.state !== 'finished';
    return planned(game, { ...needs, shotClock, detail: hasDetail ? needs.detail : null }, size);
}

const layouts = boundedCache<Layout>(64);

/** A sport's preset as an ordinary layout, with a place for all that the sport can show. */
export function presetLayout({ sportKey, format }: Pick<Game, 'sportKey' | 'format'>, size: Size): Layout {
    const { widthPx, heightPx } = size;
    return layouts(`${sportKey} ${format.shot?.on} ${widthPx} ${heightPx}`, () => {
        const game = { ...newGame('preset', sportKey, { format, direction: 'up' }, 0), ...DEFAULT_TEAMS };
        const elements = planned(game, needsOf(game, true), size);
        const name = SPORTS[sportKey].name;
        return {
            id: `preset-${sportKey}`,
            name,
            sportKey,
            boardId: 'preset',
            widthPx,
            heightPx,
            elements,
            adIds: [],
            updatedAt: 0,
        };
    });
}

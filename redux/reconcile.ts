/** What the phone does about a board's status, before it sends anything more. */
import { clocksOf, type Game, gameSchema, standingOf } from '../core/model/game';
import type { HeldGame, Status } from '../core/protocol/status';
import { newId } from '../platform/ids';

import { playWorthKeeping } from './gameActions';
import { statusHeard } from './linkSlice';
import { gameBound, gameOpened, gamePlayed } from './playSlice';
import type { Thunk } from './state';
import { controlGained, controlLost, memoryChanged, selectLedger } from './wishesSlice';

const ownCopy = (held: HeldGame): Game => gameSchema.parse(held);

const scoreline = (game: Game): string => JSON.stringify([game.period, standingOf(game)]);

/** Takes the board's game as the one in play, and shelves the phone's own. */
const inherit =
    (boardId: string, held: HeldGame | null): Thunk =>
    (dispatch, getState) => {
        const own = playWorthKeeping(getState());
        const isSameGame = own?.game.id === held?.id;
        if (!held || (held.state === 'finished' && !isSameGame)) {
            // Nothing is handed over, and the phone's own game waits for Resume game.
            if (getState().play.boardId === boardId) dispatch(gameBound({ boardId: null }));
            return;
        }
        // The phone's copy of the same game may hold scores that never reached the board, so it is kept as another game.
        const ownVersion =
            own && scoreline(own.game) !== scoreline(held) ? { ...own, game: { ...own.game, id: newId() } } : null;
        const play = { game: { ...ownCopy(held), rev: held.rev + 1 }, steps: [] };
        dispatch(gameOpened({ play, boardId, inherited: true, shelved: isSameGame ? ownVersion : own }));
    };

/** From one writer the higher revision wins: the phone may have been killed between sending a tap and saving it. */
const catchUp =
    (held: HeldGame | null): Thunk =>
    (dispatch, getState) => {
        const { play, settings } = getState();
        const { game, steps } = play;
        if (!game || held?.id !== game.id || held.writer !== settings.phoneId || held.rev <= game.rev) return;
        const clocks = held.clockRev === game.clockRev && clocksOf(game);
        dispatch(gamePlayed({ game: { ...ownCopy(held), ...clocks }, steps }));
    };

export const reconcile =
    (boardId: string, status: Status): Thunk =>
    (dispatch, getState, { device }) => {
        dispatch(statusHeard(status));
        const { outOfControl, memoryId, pending } = selectLedger(getState(), boardId);
        if (!status.inControl) {
            if (!outOfControl || pending.length > 0) dispatch(controlLost({ boardId }));
            return;
        }
        if (outOfControl) {
            dispatch(controlGained({ boardId }));
            dispatch(inherit(boardId, status.game));
        }
        if (memoryId !== status.memoryId) {
            dispatch(memoryChanged({ boardId, memoryId: status.memoryId, now: device.now() }));
        }
        dispatch(catchUp(status.game));
    };

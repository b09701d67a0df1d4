import { minutesAndSeconds } from '../../../core/model/clockFace';
import type { Game } from '../../../core/model/game';
import { stageName } from '../../../core/model/periods';
import { scoringOf } from '../../../core/model/scoring';
import { type Format, SPORTS } from '../../../core/model/sport';

export function describeFormat({ periods, periodSeconds, innings, sets, code }: Format): string {
    if (innings) return `${innings.overs} overs`;
    if (sets) return `Best of ${periods}`;
    const length = periodSeconds % 60 === 0 ? `${periodSeconds / 60} min` : minutesAndSeconds(periodSeconds);
    return `${code ? `${code}, ` : ''}${periods} × ${length}`;
}

export const describeScore = (game: Game): string =>
    `${game.homeName} ${scoringOf(game).result(game, 'home')} v ${game.awayName} ${scoringOf(game).result(game, 'away')}`;

const dayOf = (epochMs: number): string =>
    new Date(epochMs).toLocaleDateString(undefined, { day: 'numeric', month: 'short', year: 'numeric' });

export const describeOccasion = (game: Game): string =>
    [SPORTS[game.sportKey].name, stageName(game).long, dayOf(game.createdAt)].join(' · ');

import type { Ad } from './ad';
import type { ShownGame } from './game';
import type { Layout } from './layout';
import type { Message } from './program';

/**
 * What is on top on a board, with all that is needed to draw it. The engine says which slide shows, and `draw/` turns a
 * slide and the time into pixels, on the board and in every preview.
 */
export type Slide =
    | { kind: 'blank' }
    /** With no `layout`, the sport's preset. */
    | { kind: 'scores'; game: ShownGame; layout: Layout | null }
    | { kind: 'ad'; ad: Ad }
    /** Fill-ins are already replaced. Scrolling counts from `startedAt`. */
    | ({ kind: 'text'; startedAt: number } & Message);

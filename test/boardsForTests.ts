/** Boards that end with the Jest test that started them. */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { type BoardOptions, type BoardProcess, startBoard } from './boardProcess';
import { RawPhone } from './rawPhone';

const cleanUps: (() => unknown)[] = [];

afterEach(async () => {
    for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

export const afterTest = (cleanUp: () => unknown): void => void cleanUps.push(cleanUp);

export async function newBoard(options?: BoardOptions): Promise<BoardProcess> {
    const board = await startBoard(options);
    afterTest(() => board.kill().then(board.stop));
    return board;
}

export async function pairedBoard(options?: BoardOptions): Promise<{ board: BoardProcess; phone: RawPhone }> {
    const board = await newBoard(options);
    return { board, phone: await RawPhone.pair(board) };
}

export const textOf = async (board: BoardProcess, kind = 'text'): Promise<string | undefined> =>
    (await board.showing()).items.find((item) => item.kind === kind)?.text;

/** Each file in a board's data folder, with its text. */
export const filesOf = ({ data }: BoardProcess): Record<string, string> =>
    Object.fromEntries(readdirSync(data).map((name) => [name, readFileSync(join(data, name), 'utf8')]));

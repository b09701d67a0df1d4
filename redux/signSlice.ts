import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';

import { type Message, messageSchema } from '../core/model/program';

export const signStateSchema = z.object({ recent: z.array(messageSchema) });

const initialState: z.infer<typeof signStateSchema> = { recent: [] };

const RECENT_MESSAGES = 8;

/** What Sign mode remembers besides its programs. */
export const signSlice = createSlice({
    name: 'sign',
    initialState,
    reducers: {
        messageUsed(state, { payload }: PayloadAction<Message>) {
            state.recent = [payload, ...state.recent.filter(({ text }) => text !== payload.text)].slice(
                0,
                RECENT_MESSAGES,
            );
        },
    },
    selectors: { selectRecentMessages: (state) => state.recent },
});

export const { messageUsed } = signSlice.actions;
export const { selectRecentMessages } = signSlice.selectors;

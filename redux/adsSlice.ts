import { createEntityAdapter, createSlice, type EntityState, type PayloadAction } from '@reduxjs/toolkit';

import { type Ad, adSchema } from '../core/model/ad';

import { entitiesSchema } from './entities';

export const adsSchema = entitiesSchema(adSchema);

const adapter = createEntityAdapter<Ad>();

/** Sponsor ads, in the order in which they play on a preset layout. */
export const adsSlice = createSlice({
    name: 'ads',
    initialState: adapter.getInitialState(),
    reducers: {
        adSaved: adapter.setOne,
        /** Layouts and programs let go of the ad too. */
        adDeleted: adapter.removeOne,
        adsReordered(state, { payload }: PayloadAction<string[]>) {
            state.ids = payload;
        },
    },
});

export const { adSaved, adDeleted, adsReordered } = adsSlice.actions;
export const { selectAll: selectAds, selectEntities: selectAdsById } = adapter.getSelectors(
    (state: { ads: EntityState<Ad, string> }) => state.ads,
);

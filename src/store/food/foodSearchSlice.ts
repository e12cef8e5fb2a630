import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { timestampSchema } from '../../domain/record/storedRecord';

export const foodSearchStateSchema = z.object({ lastSentAt: timestampSchema.nullable() });
export type FoodSearchState = z.infer<typeof foodSearchStateSchema>;

const initialState: FoodSearchState = { lastSentAt: null };

export const foodSearchSlice = createSlice({
  name: 'foodSearch',
  initialState,
  reducers: {
    foodSearchSent(state, action: PayloadAction<number>) {
      state.lastSentAt = action.payload;
    },
  },
  selectors: { selectLastFoodSearchAt: state => state.lastSentAt },
});

export const { foodSearchSent } = foodSearchSlice.actions;
export const { selectLastFoodSearchAt } = foodSearchSlice.selectors;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { xor } from 'es-toolkit';
import { z } from 'zod';
import { contextPartSchema, type ContextPart } from '../../domain/planner/contextParts';
import { ownProviderSchema, type OwnProvider } from '../../domain/planner/ownProvider';
import { transmissionSchema, type Transmission } from '../../domain/planner/transmission';

export const plannerStateSchema = z.object({
  requestText: z.string(),
  excludedParts: z.array(contextPartSchema),
  aiProvider: z.enum(['hosted', 'own']),
  ownProvider: ownProviderSchema.nullable(),
  lastPlanTransmission: transmissionSchema.nullable(),
});

export type PlannerState = z.infer<typeof plannerStateSchema>;

const initialState: PlannerState = {
  requestText: '',
  excludedParts: [],
  aiProvider: 'hosted',
  ownProvider: null,
  lastPlanTransmission: null,
};

export const plannerSlice = createSlice({
  name: 'planner',
  initialState,
  reducers: {
    requestTextChanged(state, action: PayloadAction<string>) {
      state.requestText = action.payload;
    },
    contextPartToggled(state, action: PayloadAction<ContextPart>) {
      state.excludedParts = xor(state.excludedParts, [action.payload]);
    },
    aiProviderSelected(state, action: PayloadAction<PlannerState['aiProvider']>) {
      state.aiProvider = action.payload;
    },
    ownProviderChanged(state, action: PayloadAction<OwnProvider | null>) {
      state.ownProvider = action.payload;
    },
    planRequestSent(state, action: PayloadAction<Transmission>) {
      state.lastPlanTransmission = action.payload;
    },
  },
  selectors: {
    selectRequestText: state => state.requestText,
    selectExcludedParts: state => state.excludedParts,
    selectAiProvider: state => state.aiProvider,
    selectOwnProvider: state => state.ownProvider,
    selectLastPlanTransmission: state => state.lastPlanTransmission,
  },
});

export const {
  requestTextChanged,
  contextPartToggled,
  aiProviderSelected,
  ownProviderChanged,
  planRequestSent,
} = plannerSlice.actions;
export const {
  selectRequestText,
  selectExcludedParts,
  selectAiProvider,
  selectOwnProvider,
  selectLastPlanTransmission,
} = plannerSlice.selectors;

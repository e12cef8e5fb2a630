import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { xor } from 'es-toolkit';
import { z } from 'zod';
import { contextPartSchema, type ContextPart } from '../../domain/planner/contextParts';
import { ownProviderSchema, type OwnProvider } from '../../domain/planner/ownProvider';
import { planDraftSchema } from '../../domain/planner/planDraft';
import { transmissionSchema, type Transmission } from '../../domain/planner/transmission';

export const plannerStateSchema = z.object({
  requestText: z.string(),
  excludedParts: z.array(contextPartSchema),
  aiProvider: z.enum(['hosted', 'own']),
  ownProvider: ownProviderSchema.nullable(),
  /** Kept until it is accepted or discarded, because generating it used an allowance. */
  savedDraft: z.object({ draft: planDraftSchema, isAdjustment: z.boolean() }).nullable(),
  lastPlanTransmission: transmissionSchema.nullable(),
});

interface PlanAttempt {
  requestJson: string;
  idempotencyKey: string;
}

export interface PlannerState extends z.infer<typeof plannerStateSchema> {
  /** The latest request that has produced no draft yet. It is not persisted. */
  attempt: PlanAttempt | null;
}

const initialState: PlannerState = {
  requestText: '',
  excludedParts: [],
  aiProvider: 'hosted',
  ownProvider: null,
  savedDraft: null,
  lastPlanTransmission: null,
  attempt: null,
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
      state.aiProvider = action.payload ? 'own' : 'hosted';
      state.attempt = null;
    },
    planRequestSent(
      state,
      action: PayloadAction<{ attempt: PlanAttempt; transmission: Transmission }>,
    ) {
      state.attempt = action.payload.attempt;
      state.lastPlanTransmission = action.payload.transmission;
    },
    /** The payload is null for an unusable draft, which a retry with the same key would collect again. */
    draftReceived(state, action: PayloadAction<PlannerState['savedDraft']>) {
      state.savedDraft = action.payload;
      state.attempt = null;
    },
    draftDiscarded(state) {
      state.savedDraft = null;
    },
    draftAccepted(state) {
      state.savedDraft = null;
      state.requestText = '';
    },
  },
  selectors: {
    selectRequestText: state => state.requestText,
    selectExcludedParts: state => state.excludedParts,
    selectAiProvider: state => state.aiProvider,
    selectOwnProvider: state => state.ownProvider,
    selectSavedDraft: state => state.savedDraft,
    selectPlanAttempt: state => state.attempt,
    selectLastPlanTransmission: state => state.lastPlanTransmission,
  },
});

export const {
  requestTextChanged,
  contextPartToggled,
  aiProviderSelected,
  ownProviderChanged,
  planRequestSent,
  draftReceived,
  draftDiscarded,
  draftAccepted,
} = plannerSlice.actions;
export const {
  selectRequestText,
  selectExcludedParts,
  selectAiProvider,
  selectOwnProvider,
  selectSavedDraft,
  selectPlanAttempt,
  selectLastPlanTransmission,
} = plannerSlice.selectors;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import {
  entitlementSchema,
  getProStatus,
  type Entitlement,
} from '../../domain/entitlement/entitlement';
import { transmissionSchema, type Transmission } from '../../domain/planner/transmission';

export const entitlementStateSchema = z.object({
  /** The last good verdict. Null when no receipt has been verified. */
  entitlement: entitlementSchema.nullable(),
  /** The latest verification could not reach our server or the app store. */
  isVerificationUnreachable: z.boolean(),
  hasSeenProIntro: z.boolean(),
  lastReceiptTransmission: transmissionSchema.nullable(),
});

export type EntitlementState = z.infer<typeof entitlementStateSchema>;

const initialState: EntitlementState = {
  entitlement: null,
  isVerificationUnreachable: false,
  hasSeenProIntro: false,
  lastReceiptTransmission: null,
};

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementVerified(state, action: PayloadAction<Entitlement | null>) {
      state.entitlement = action.payload;
      state.isVerificationUnreachable = false;
      // A subscriber has seen the offer, so the intro stays hidden after the subscription ends.
      state.hasSeenProIntro ||= action.payload?.pro === true;
    },
    verificationFailed(state) {
      state.isVerificationUnreachable = true;
    },
    proIntroShown(state) {
      state.hasSeenProIntro = true;
    },
    receiptSent(state, action: PayloadAction<Transmission>) {
      state.lastReceiptTransmission = action.payload;
    },
  },
  selectors: {
    selectEntitlement: state => state.entitlement,
    selectIsPro: state => state.entitlement?.pro === true,
    selectProStatus: state => getProStatus(state.entitlement),
    selectIsVerificationUnreachable: state => state.isVerificationUnreachable,
    selectHasSeenProIntro: state => state.hasSeenProIntro,
    selectLastReceiptTransmission: state => state.lastReceiptTransmission,
  },
});

export const { entitlementVerified, verificationFailed, proIntroShown, receiptSent } =
  entitlementSlice.actions;
export const {
  selectEntitlement,
  selectIsPro,
  selectProStatus,
  selectIsVerificationUnreachable,
  selectHasSeenProIntro,
  selectLastReceiptTransmission,
} = entitlementSlice.selectors;

import { createSlice } from '@reduxjs/toolkit';

import { isPremiumActive } from '../domain/entitlement';
import { getRepLimit } from '../domain/repLimit';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: { premium: false, expiresAt: null, checkedAt: null },
  reducers: {
    entitlementChecked: (_state, { payload: { premium, expiresAt, checkedAt } }) => ({
      premium,
      expiresAt,
      checkedAt,
    }),
  },
});

export const { entitlementChecked } = entitlementSlice.actions;

export const selectEntitlement = (state) => state.entitlement;

// Returns null when there is no limit.
export function selectRepLimit(state, { extensionsUsed, nowMs }) {
  const isPremium = isPremiumActive(selectEntitlement(state), nowMs);
  return getRepLimit({ isPremium, extensionsUsed });
}

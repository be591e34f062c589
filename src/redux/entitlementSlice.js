import { createSlice } from '@reduxjs/toolkit';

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

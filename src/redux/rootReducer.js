import { combineSlices } from '@reduxjs/toolkit';

import { athletesSlice } from './athletesSlice';
import { draftSlice } from './draftSlice';
import { entitlementSlice } from './entitlementSlice';
import { pendingFileDeletionsSlice } from './pendingFileDeletionsSlice';
import { repPagesSlice } from './repPagesSlice';
import { sessionsSlice } from './sessionsSlice';
import { settingsSlice } from './settingsSlice';
import { storageStatusSlice } from './storageStatusSlice';

export const rootReducer = combineSlices(
  athletesSlice,
  draftSlice,
  entitlementSlice,
  pendingFileDeletionsSlice,
  repPagesSlice,
  sessionsSlice,
  settingsSlice,
  storageStatusSlice,
);

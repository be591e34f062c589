import { getRepLimit, MAX_EXTENSION_COUNT } from '../domain/repLimit';
import { commitAction } from './commitThunks';
import { entitlementChecked, selectEntitlement } from './entitlementSlice';
import { selectSessionLog } from './sessionSelectors';
import { updateSession } from './sessionThunks';

// A failed check leaves the cached entitlement in force.
export const refreshEntitlement =
  () =>
  async (dispatch, getState, { billing }) => {
    const cachedEntitlement = selectEntitlement(getState());
    const entitlement = await billing.getEntitlement().catch(() => null);

    // A purchase that completed during the check is newer than the check's result.
    const isCacheUnchanged = selectEntitlement(getState()) === cachedEntitlement;
    if (entitlement && isCacheUnchanged)
      await dispatch(commitAction(entitlementChecked(entitlement)));
  };

const storeEntitlement = (entitlement) => async (dispatch) => {
  await dispatch(commitAction(entitlementChecked(entitlement)));
  return entitlement;
};

// These two resolve to the new entitlement, or reject with the billing service's error.
export const purchasePlan =
  (planId) =>
  async (dispatch, _getState, { billing }) =>
    dispatch(storeEntitlement(await billing.purchase(planId)));

export const restorePurchases =
  () =>
  async (dispatch, _getState, { billing }) =>
    dispatch(storeEntitlement(await billing.restore()));

// Shows the loaded ad and resolves to 'rewarded' or 'closed'. A reward extends the session.
export const showRewardedAd =
  (sessionId) =>
  async (dispatch, getState, { ads }) => {
    const adResult = await ads.showRewarded();
    if (adResult === 'rewarded') {
      const { session } = selectSessionLog(getState(), sessionId);
      const extensionsUsed = Math.min(MAX_EXTENSION_COUNT, session.extensionsUsed + 1);
      const repLimit = getRepLimit({ isPremium: false, extensionsUsed });
      await dispatch(updateSession(sessionId, { extensionsUsed, repLimit }));
    }
    return adResult;
  };

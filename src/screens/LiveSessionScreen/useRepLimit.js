import { useIsPremium } from '../../components';
import { getRepLimit } from '../../domain/repLimit';

// Follows the current entitlement. Returns null when there is no limit.
export function useRepLimit({ extensionsUsed }) {
  return getRepLimit({ isPremium: useIsPremium(), extensionsUsed });
}

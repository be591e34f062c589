import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { showRewardedAd } from '../../redux/premiumThunks';
import { useServices } from '../../services/ServicesContext';
import { rejectAfterTimeout } from '../../services/timeout';

const AD_LOAD_TIMEOUT_MS = 15_000;

// adStatus is 'idle', 'loading', 'unavailable', 'closed' or 'rewarded'. An ad that finishes loading
// after the component has unmounted is not shown.
export function useRewardedAd(sessionId) {
  const dispatch = useDispatch();
  const { ads, connectivity } = useServices();
  const [adStatus, setAdStatus] = useState('idle');
  // Both presses of a double tap can arrive before the button is disabled.
  const isRequestActiveRef = useRef(false);

  useEffect(
    () => () => {
      isRequestActiveRef.current = false;
    },
    [],
  );

  async function loadAndShowAd() {
    if (!(await connectivity.isConnected())) return 'unavailable';
    await rejectAfterTimeout(ads.loadRewarded(), AD_LOAD_TIMEOUT_MS);
    return isRequestActiveRef.current ? dispatch(showRewardedAd(sessionId)) : 'idle';
  }

  async function watchAd() {
    if (isRequestActiveRef.current) return;
    isRequestActiveRef.current = true;
    setAdStatus('loading');
    setAdStatus(await loadAndShowAd().catch(() => 'unavailable'));
    isRequestActiveRef.current = false;
  }

  return { adStatus, watchAd };
}

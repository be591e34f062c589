import { useCallback, useRef, useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import { rejectAfterTimeout } from '../../services/timeout';

const BILLING_TIMEOUT_MS = 15_000;
const REPORTED_ERROR_CODES = ['cancelled', 'refused', 'timeout'];

// Runs one billing call at a time. The request is { type, isPending, result, errorCode }, where
// errorCode is one of REPORTED_ERROR_CODES, 'offline' or 'unavailable'.
export function useBillingRequest() {
  const { connectivity } = useServices();
  const [request, setRequest] = useState({ isPending: false });
  const isPendingRef = useRef(false);

  const sendRequest = useCallback(
    async (type, callBilling) => {
      if (isPendingRef.current) return;
      isPendingRef.current = true;
      setRequest({ type, isPending: true });
      try {
        const result = await rejectAfterTimeout(callBilling(), BILLING_TIMEOUT_MS);
        setRequest({ type, isPending: false, result });
      } catch (error) {
        const connectionErrorCode = (await connectivity.isConnected()) ? 'unavailable' : 'offline';
        const errorCode = REPORTED_ERROR_CODES.includes(error.code)
          ? error.code
          : connectionErrorCode;
        setRequest({ type, isPending: false, errorCode });
      }
      isPendingRef.current = false;
    },
    [connectivity],
  );

  return [request, sendRequest];
}

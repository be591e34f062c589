import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from './Snackbar';

// Long enough for the loading state to be drawn before a large export blocks the thread.
const RENDER_DELAY_MS = 50;

// Wraps shareContent with a loading state, a guard against a second call and an error message.
export function useShareAction(shareContent) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [isSharing, setIsSharing] = useState(false);
  const isSharingRef = useRef(false);

  async function startSharing() {
    if (isSharingRef.current) return;
    isSharingRef.current = true;
    setIsSharing(true);
    try {
      await new Promise((resolve) => setTimeout(resolve, RENDER_DELAY_MS));
      await shareContent();
    } catch {
      showSnackbar(t('share.failed'));
    }
    isSharingRef.current = false;
    setIsSharing(false);
  }

  return [startSharing, isSharing];
}

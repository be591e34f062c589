import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { saveDraftRep } from '../../redux/liveSessionThunks';
import { useServices } from '../../services/ServicesContext';
import { getRepErrorMessage } from '../shared/repErrorMessage';

const DOUBLE_TAP_INTERVAL_MS = 600;

export function useSaveRep({ draftRep, isStopwatchRunning }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { clock, haptics } = useServices();
  const lastSaveMsRef = useRef(-Infinity);
  const [rejectedDraftId, setRejectedDraftId] = useState(null);
  const [isLimitSheetVisible, setIsLimitSheetVisible] = useState(false);
  const errorMessage = getRepErrorMessage({ rep: draftRep, isStopwatchRunning, t });

  function rejectDraft() {
    // The second press of a double tap finds the next, empty draft. That is not an error.
    if (clock.getNowMs() - lastSaveMsRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    setRejectedDraftId(draftRep.id);
    haptics.playWarning();
  }

  async function saveDraft() {
    const saveResult = await dispatch(saveDraftRep());
    setIsLimitSheetVisible(saveResult === 'limitReached');
    if (saveResult === 'saved') haptics.playSuccess();
    if (saveResult === 'limitReached' || saveResult === 'writeFailed') haptics.playWarning();
  }

  function saveRep() {
    if (errorMessage) return rejectDraft();
    lastSaveMsRef.current = clock.getNowMs();
    return saveDraft();
  }

  return {
    saveRep,
    errorMessage: rejectedDraftId === draftRep.id ? errorMessage : null,
    isLimitSheetVisible,
    hideLimitSheet: () => setIsLimitSheetVisible(false),
  };
}

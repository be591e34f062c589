import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { saveDraftRep } from '../../redux/liveSessionThunks';
import { useServices } from '../../services/ServicesContext';
import { getRepErrorMessage } from '../shared/repErrorMessage';
import { useDoubleTapGuard } from './useDoubleTapGuard';

export function useSaveRep({ draftRep, isStopwatchRunning }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const { isSecondPress, recordPress } = useDoubleTapGuard();
  const [rejectedDraftId, setRejectedDraftId] = useState(null);
  const [isLimitSheetVisible, setIsLimitSheetVisible] = useState(false);
  const errorMessage = getRepErrorMessage({ rep: draftRep, isStopwatchRunning, t });

  function rejectDraft() {
    // The second press of a double tap finds the next, empty draft. That is not an error.
    if (isSecondPress()) return;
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
    recordPress();
    return saveDraft();
  }

  return {
    saveRep,
    errorMessage: rejectedDraftId === draftRep.id ? errorMessage : null,
    isLimitSheetVisible,
    hideLimitSheet: () => setIsLimitSheetVisible(false),
  };
}

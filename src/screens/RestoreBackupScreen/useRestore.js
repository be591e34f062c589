import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { BackupError } from '../../domain/backup/parseBackup';
import { applyRestorePlan, prepareRestore } from '../../redux/backupThunks';
import { useServices } from '../../services/ServicesContext';

// restoreState is { step, fileName, plan, progress, error }. step is 'choose', 'reading', 'preview',
// 'nothingNew', 'restoring' or 'done'.
export function useRestore() {
  const dispatch = useDispatch();
  const { documentPicker } = useServices();
  const [restoreState, setRestoreState] = useState({ step: 'choose' });
  const isBusyRef = useRef(false);

  // A double tap must not open the picker twice or apply one plan twice.
  async function runExclusively(runTask) {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    try {
      await runTask();
    } catch (error) {
      setRestoreState({
        step: 'choose',
        error: error instanceof BackupError ? error : new BackupError('unreadable'),
      });
    }
    isBusyRef.current = false;
  }

  async function readBackup() {
    const document = await documentPicker.pickDocument();
    if (!document) return;
    setRestoreState({ step: 'reading' });
    const plan = await dispatch(prepareRestore(document));
    const hasAdditions = plan.athletes.length > 0 || plan.sessionAdditions.length > 0;
    setRestoreState({
      step: hasAdditions ? 'preview' : 'nothingNew',
      fileName: document.name,
      plan,
    });
  }

  async function applyPlan() {
    const showProgress = (progress) =>
      setRestoreState({ ...restoreState, step: 'restoring', progress });
    showProgress(0);
    const isStored = await dispatch(applyRestorePlan(restoreState.plan, showProgress));
    if (!isStored) throw new BackupError('writeFailed');
    setRestoreState({ ...restoreState, step: 'done' });
  }

  return {
    ...restoreState,
    chooseFile: () => runExclusively(readBackup),
    confirmRestore: () => runExclusively(applyPlan),
  };
}

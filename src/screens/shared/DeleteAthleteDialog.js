import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Dialog } from '../../components';
import { getAthleteReps } from '../../domain/reps';
import { selectAthleteSessionLogs } from '../../redux/sessionSelectors';
import { formatDeletedItems } from './deletionText';

export function DeleteAthleteDialog({ athlete, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const logs = useSelector((state) => selectAthleteSessionLogs(state, athlete.id));

  return (
    <Dialog
      title={t('athletes.deleteTitle', { name: athlete.name })}
      message={t('athletes.deleteMessage', {
        items: formatDeletedItems(getAthleteReps(logs, athlete.id), t),
      })}
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}

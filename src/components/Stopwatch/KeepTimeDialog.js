import { MAX_PLAUSIBLE_TIME_SEC, MIN_PLAUSIBLE_TIME_SEC, isValidTime } from '../../domain/timing';
import { Dialog } from '../Dialog';
import { useFormatter } from '../LocalizationProvider';

// Shown for a time that is not plausible. A time that is not even valid can only be discarded.
export function KeepTimeDialog({ timeSec, onKeep, onDiscard }) {
  const { t, formatValue } = useFormatter();
  const message = t('stopwatch.unusualTime', {
    time: formatValue(timeSec, 'time'),
    minTime: formatValue(MIN_PLAUSIBLE_TIME_SEC, 'time'),
    maxTime: formatValue(MAX_PLAUSIBLE_TIME_SEC, 'time'),
  });
  const canKeep = isValidTime(timeSec);

  return (
    <Dialog
      title={canKeep ? t('stopwatch.keepTitle') : t('stopwatch.invalidTitle')}
      message={message}
      confirmLabel={t('stopwatch.keep')}
      cancelLabel={t('common.discard')}
      onConfirm={canKeep ? onKeep : null}
      onCancel={onDiscard}
    />
  );
}

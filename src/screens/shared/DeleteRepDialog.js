import { Dialog, useFormatter } from '../../components';
import { getRepKind } from '../../repKinds';

export function DeleteRepDialog({ rep, onConfirm, onCancel }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { summary } = getRepKind(rep.kind).describeRep(rep, formatter);

  return (
    <Dialog
      title={t('deleteRep.title', { seq: rep.seq })}
      message={
        rep.videoId
          ? t('deleteRep.messageWithVideo', { summary })
          : t('deleteRep.message', { summary })
      }
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';

export function DiscardChangesDialog({ onConfirm, onCancel }) {
  const { t } = useTranslation();

  return (
    <Dialog
      title={t('discardChanges.title')}
      message={t('discardChanges.message')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('discardChanges.keepEditing')}
      isDestructive
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}

// Controls how a form screen closes. With hasChanges, every way of going back asks first: the app
// bar, Android's back button and the iOS back swipe. With isSubmitted, the screen closes.
export function FormExitGuard({ hasChanges, isSubmitted }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges && !isSubmitted, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isSubmitted) navigation.goBack();
  }, [isSubmitted, navigation]);

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  if (!blockedAction) return null;

  return (
    <DiscardChangesDialog onConfirm={discardChanges} onCancel={() => setBlockedAction(null)} />
  );
}

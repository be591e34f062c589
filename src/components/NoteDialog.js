import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isTextTooLong, MAX_NOTE_LENGTH } from '../domain/text';
import { DialogWindow, withPortal } from './Dialog';
import { DiscardChangesDialog } from './DiscardChanges';
import { NoteField } from './TextField';

function NoteDialogWindow({ title, placeholder, note, onSave, onClose }) {
  const { t } = useTranslation();
  const [text, setText] = useState(note);
  const [isDiscardRequested, setIsDiscardRequested] = useState(false);

  function saveNote() {
    if (isTextTooLong(text, MAX_NOTE_LENGTH)) return;
    onSave(text.trim());
    onClose();
  }

  function requestClose() {
    if (text.trim() === note) onClose();
    else setIsDiscardRequested(true);
  }

  if (isDiscardRequested)
    return (
      <DiscardChangesDialog onConfirm={onClose} onCancel={() => setIsDiscardRequested(false)} />
    );

  return (
    <DialogWindow
      title={title}
      confirmLabel={t('common.saveNote')}
      onConfirm={saveNote}
      onCancel={requestClose}
    >
      <NoteField autoFocus placeholder={placeholder} value={text} onChangeText={setText} />
    </DialogWindow>
  );
}

export const NoteDialog = withPortal(NoteDialogWindow);

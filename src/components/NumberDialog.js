import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DialogWindow, withPortal } from './Dialog';
import { TextField } from './TextField';

// parseInput is an input parser of the domain; errorValues are interpolated into its message.
// Unchanged text is not submitted, so a value rounded for display is never written back.
function NumberDialogWindow({
  title,
  label,
  initialText,
  parseInput,
  errorValues,
  onSubmit,
  onClose,
}) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState(null);

  function changeText(newText) {
    setText(newText);
    setError(null);
  }

  function submitText() {
    if (text === initialText) return onClose();
    const result = parseInput(text);
    if (result.error) return setError(result.error);
    onClose();
    return onSubmit(result.value);
  }

  return (
    <DialogWindow
      title={title}
      confirmLabel={t('common.done')}
      onConfirm={submitText}
      onCancel={onClose}
    >
      <TextField
        label={label}
        value={text}
        errorMessage={error && t(`inputErrors.${error}`, errorValues)}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
    </DialogWindow>
  );
}

export const NumberDialog = withPortal(NumberDialogWindow);

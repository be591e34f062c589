import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, ChoiceDialog } from '../../components';
import { SLOW_MOTION_FACTORS } from '../../domain/clipTiming';

// A library file does not say whether it is slow motion, so the dialog opens while factor is null.
export function ClipSpeedChip({ factor, onChange }) {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(factor === null);
  const options = SLOW_MOTION_FACTORS.map((value) => ({
    value,
    label: t(`clipSpeed.labels.${value}`),
    description: t(`clipSpeed.hints.${value}`),
  }));

  return (
    <>
      <Chip
        variant="appBar"
        label={factor === null ? t('clipSpeed.unset') : t(`clipSpeed.shortLabels.${factor}`)}
        trailingIcon="chevron-down"
        accessibilityHint={t('clipSpeed.title')}
        onPress={() => setIsDialogOpen(true)}
        style={styles.chip}
      />
      {isDialogOpen && (
        <ChoiceDialog
          title={t('clipSpeed.title')}
          options={options}
          value={factor}
          onChange={onChange}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { marginRight: 8 },
});

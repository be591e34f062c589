import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeFigure, ValueText } from './Figure';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

// A number between the steppers. Pressing it opens its dialog.
export function StepperValue({ figure, color, onPress }) {
  return (
    <Touchable aria-label={describeFigure(figure)} onPress={onPress} style={styles.value}>
      <ValueText text={figure.text} unit={figure.unit} color={color} />
      <Text variant="label" color="textSecondary" numberOfLines={1} isCompact style={styles.label}>
        {figure.label}
      </Text>
    </Touchable>
  );
}

// onStep receives -1 or 1.
export function Stepper({ label, canDecrease, canIncrease, onStep, children }) {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <IconButton
        icon="minus"
        label={t('common.decrease', { label })}
        background="primaryContainer"
        disabled={!canDecrease}
        onPress={() => onStep(-1)}
      />
      <View style={styles.values}>{children}</View>
      <IconButton
        icon="plus"
        label={t('common.increase', { label })}
        background="primaryContainer"
        disabled={!canIncrease}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  values: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  value: { minWidth: 72, flexShrink: 1, alignItems: 'center', paddingHorizontal: 10 },
  label: { marginTop: -3 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { SessionTypeIcon, Text, Touchable } from '../../components';
import { SESSION_TYPES } from '../../domain/sessions';
import { CARD_RADIUS } from '../../theme/metrics';

export function SessionTypePicker({ value, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View role="radiogroup" aria-label={t('startSession.charting')} style={styles.row}>
      {SESSION_TYPES.map((type) => {
        const isSelected = type === value;
        const color = isSelected ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={type}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(type)}
            style={[
              styles.tile,
              { backgroundColor: isSelected ? colors.primary : colors.surfaceVariant },
            ]}
          >
            <SessionTypeIcon type={type} size={28} color={color} />
            <View style={styles.labelArea}>
              <Text variant="caption" color={color} align="center" isCompact style={styles.label}>
                {t(`sessionTypes.${type}`)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  tile: {
    flex: 1,
    minHeight: 80,
    alignItems: 'center',
    paddingTop: 14,
    paddingBottom: 6,
    borderRadius: CARD_RADIUS,
  },
  labelArea: { flexGrow: 1, justifyContent: 'center' },
  label: { fontSize: 13, lineHeight: 15 },
});

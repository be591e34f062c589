import { useNavigation } from '@react-navigation/native';
import { cross, range } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Rect } from 'react-native-svg';

import { Button, Card, Icon, Text } from '../../components';

const CELL_SPACING = 17;

// A fixed pattern that resembles a heat map. It uses none of the athlete's data.
function HeatMapIllustration() {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={5 * CELL_SPACING} height={4 * CELL_SPACING}>
      {cross(range(5), range(4), (column, row) => (
        <Rect
          key={`${column},${row}`}
          x={column * CELL_SPACING}
          y={row * CELL_SPACING}
          width={14}
          height={14}
          rx={4}
          fill={colors.accent}
          fillOpacity={0.5 ** (Math.abs(column - 1) + Math.abs(row - 1)) * 0.9 + 0.1}
        />
      ))}
    </Svg>
  );
}

export function LockedCard({ title, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card background="emphasisSurface">
      <View style={styles.row}>
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Icon name="lock" size={18} color="accent" />
            <Text role="heading" variant="heading" color="onAppBar" style={styles.title}>
              {title}
            </Text>
          </View>
          <Text variant="secondary" color="onAppBarSecondary">
            {message}
          </Text>
        </View>
        <HeatMapIllustration />
      </View>
      <Button
        isSmall
        label={t('analytics.unlock')}
        onPress={() => navigation.navigate('Paywall')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 4 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, SegmentedControl, Text } from '../../components';
import { RATINGS } from '../../domain/checkIns';

export function RatingCard({ field, value, onChange }) {
  const { t } = useTranslation();
  const title = t(`checkIn.${field}.title`);
  const options = RATINGS.map((rating) => ({
    value: rating,
    label: String(rating),
    accessibilityLabel: `${title} ${rating}`,
  }));

  return (
    <Card title={title} style={styles.card}>
      <SegmentedControl
        isOptional
        label={title}
        options={options}
        value={value}
        onChange={onChange}
      />
      <View style={styles.scaleLabels}>
        <Text variant="secondary" color="textSecondary">
          {t(`checkIn.${field}.low`)}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {t(`checkIn.${field}.high`)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  scaleLabels: { flexDirection: 'row', justifyContent: 'space-between' },
});

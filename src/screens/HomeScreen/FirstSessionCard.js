import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card, Text } from '../../components';
import { KickIllustration } from '../../components/charts/KickIllustration';
import { CARD_RADIUS } from '../../theme/metrics';

const ILLUSTRATION_HEIGHT_RATIO = 0.26;

export function FirstSessionCard({ children }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();

  return (
    <Card>
      <KickIllustration
        style={[styles.illustration, { height: height * ILLUSTRATION_HEIGHT_RATIO }]}
      />
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {t('home.emptyTitle')}
      </Text>
      <Text color="textSecondary" align="center">
        {t('home.emptyMessage')}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  illustration: { borderRadius: CARD_RADIUS },
  title: { marginTop: 4, fontSize: 26, lineHeight: 30 },
});

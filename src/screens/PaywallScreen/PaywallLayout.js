import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppBar, IconTile, ListCard, ListRow, Screen, ScreenFooter } from '../../components';
import { KickIllustration } from '../../components/charts/KickIllustration';
import { CARD_GAP, SCREEN_PADDING } from '../../theme/metrics';

const BENEFIT_ICONS = {
  reps: 'infinity',
  analytics: 'chart-scatter-plot',
  ads: 'advertisements-off',
};

// The illustration takes the height that the content leaves free.
export function PaywallLayout({ footer, children }) {
  const { t } = useTranslation();

  return (
    <Screen>
      <AppBar title={t('paywall.title')} backType="close" />
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <KickIllustration style={styles.illustration} />
        <View style={styles.content}>
          <ListCard>
            {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
              <ListRow
                key={benefit}
                leading={<IconTile icon={icon} />}
                title={t(`paywall.benefits.${benefit}.title`)}
                description={t(`paywall.benefits.${benefit}.description`)}
              />
            ))}
          </ListCard>
          {children}
        </View>
      </ScrollView>
      <ScreenFooter>{footer}</ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  illustration: { flexGrow: 1, minHeight: 64, maxHeight: 240 },
  content: { gap: CARD_GAP, padding: SCREEN_PADDING },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SessionTypeIcon, Text } from '../../components';
import { CARD_GAP } from '../../theme/metrics';

export function CardFrame({ title, subtitle, children }) {
  const { t } = useTranslation();

  return (
    <View style={styles.frame}>
      <View style={styles.titles}>
        <Text variant="statistic" color="onAppBar" isCompact>
          {title}
        </Text>
        <Text variant="secondary" color="onAppBarSecondary" isCompact>
          {subtitle}
        </Text>
      </View>
      {children}
      <View style={styles.brand}>
        <SessionTypeIcon type="fg" size={20} color="accent" />
        <Text variant="titleSmall" color="onAppBar" isCompact>
          {t('common.appName')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: CARD_GAP, padding: 12 },
  titles: { paddingHorizontal: 4, paddingTop: 4 },
  brand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
});

import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  ChoiceCard,
  Icon,
  IconTile,
  Screen,
  Text,
  useContentStyle,
} from '../../components';
import { KickIllustration } from '../../components/charts/KickIllustration';
import { CARD_GAP, SCREEN_PADDING } from '../../theme/metrics';

const ROLE_ICONS = { specialist: 'football', coach: 'whistle-outline' };

export function RoleStep({ role, onRoleChange, onContinue, onRestore }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const contentStyle = useContentStyle();

  return (
    <Screen>
      <View style={{ height: insets.top, backgroundColor: colors.appBar }} />
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <View style={[styles.titles, { backgroundColor: colors.appBar }]}>
          <Text role="heading" variant="display" color="onAppBar" isCompact>
            {t('common.appName')}
          </Text>
          <Text color="onAppBarSecondary">{t('common.tagline')}</Text>
        </View>
        <KickIllustration style={styles.illustration} />
        <View role="radiogroup" style={styles.roles}>
          <Text role="heading" variant="heading">
            {t('onboarding.roleQuestion')}
          </Text>
          {Object.entries(ROLE_ICONS).map(([option, icon]) => (
            <ChoiceCard
              key={option}
              leading={<IconTile icon={icon} />}
              title={t(`onboarding.${option}.choice`)}
              description={t(`onboarding.${option}.choiceHint`)}
              isSelected={role === option}
              onPress={() => onRoleChange(option)}
            />
          ))}
          <Button
            variant="text"
            isSmall
            icon="tray-arrow-down"
            label={t('restore.title')}
            onPress={onRestore}
          />
        </View>
      </ScrollView>
      <View style={[contentStyle, styles.footer]}>
        <View style={styles.privacy}>
          <Icon name="lock-outline" size={16} />
          <Text variant="secondary" color="textSecondary" style={styles.privacyText}>
            {t('onboarding.privacy')}
          </Text>
        </View>
        <Button label={t('onboarding.continue')} onPress={onContinue} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  titles: { paddingHorizontal: SCREEN_PADDING, paddingTop: 16, paddingBottom: 8 },
  illustration: { flexGrow: 1, minHeight: 120, maxHeight: 320 },
  roles: { gap: CARD_GAP, padding: SCREEN_PADDING, paddingBottom: 4 },
  footer: { gap: CARD_GAP, paddingTop: 8 },
  privacy: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  privacyText: { flexShrink: 1 },
});

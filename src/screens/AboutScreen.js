import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import appConfig from '../../app.json';
import fontLicenses from '../../assets/fontLicenses.json';
import {
  AppBar,
  Card,
  ListCard,
  ListRow,
  Screen,
  ScreenContent,
  SectionLabel,
  Sheet,
  SheetContent,
  Text,
} from '../components';
import { KickIllustration } from '../components/charts/KickIllustration';
import { CARD_RADIUS } from '../theme/metrics';

function LicenseRow({ license: { fontName, licenseName, text } }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListRow title={fontName} description={licenseName} onPress={() => setIsSheetVisible(true)} />
      <Sheet isVisible={isSheetVisible} title={fontName} onDismiss={() => setIsSheetVisible(false)}>
        <SheetContent>
          <Text variant="secondary" color="textSecondary">
            {text}
          </Text>
        </SheetContent>
      </Sheet>
    </>
  );
}

export function AboutScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <AppBar title={t('about.title')} backType="back" />
      <ScreenContent>
        <Card>
          <KickIllustration style={styles.illustration} />
          <View>
            <Text variant="title">{t('common.appName')}</Text>
            <Text>{t('common.tagline')}</Text>
            <Text variant="secondary" color="textSecondary">
              {t('about.version', { version: appConfig.expo.version })}
            </Text>
          </View>
        </Card>
        <Card title={t('about.privacy')}>
          <Text color="textSecondary">{t('about.privacyStatement')}</Text>
        </Card>
        <SectionLabel>{t('about.licenses')}</SectionLabel>
        <ListCard>
          {fontLicenses.map((license) => (
            <LicenseRow key={license.fontName} license={license} />
          ))}
        </ListCard>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { height: 132, borderRadius: CARD_RADIUS },
});

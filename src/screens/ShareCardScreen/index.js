import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import {
  AppBar,
  Button,
  Screen,
  ScreenContent,
  ScreenFooter,
  useShareAction,
} from '../../components';
import { useServices } from '../../services/ServicesContext';
import { SHEET_RADIUS } from '../../theme/metrics';
import { ProfileCard, SessionCard } from './cardContents';

// Previews the card of route.params.sessionId, or without one the card of route.params.athleteId.
export function ShareCardScreen({ route }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { sharing, viewCapture } = useServices();
  const { sessionId, athleteId } = route.params;
  const cardRef = useRef(null);

  const [shareImage, isSharing] = useShareAction(async () => {
    const uri = await viewCapture.captureView(cardRef);
    await sharing.shareFile({ uri, mimeType: 'image/png' });
  });

  return (
    <Screen>
      <AppBar title={t('share.title')} backType="close" />
      <ScreenContent>
        <View style={styles.preview}>
          <View
            ref={cardRef}
            collapsable={false}
            style={{ backgroundColor: colors.emphasisSurface }}
          >
            {sessionId ? (
              <SessionCard sessionId={sessionId} athleteId={athleteId} />
            ) : (
              <ProfileCard athleteId={athleteId} />
            )}
          </View>
        </View>
      </ScreenContent>
      <ScreenFooter>
        <Button
          icon="share-variant-outline"
          label={t('share.image')}
          isLoading={isSharing}
          onPress={shareImage}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Only the preview has round corners. In the image they would be transparent.
  preview: { marginHorizontal: -8, overflow: 'hidden', borderRadius: SHEET_RADIUS },
});

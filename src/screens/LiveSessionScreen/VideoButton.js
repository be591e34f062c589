import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator, Portal, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner, Icon, Touchable } from '../../components';
import { CARD_RADIUS, FLOATING_SHADOW } from '../../theme/metrics';
import { useRepVideo } from '../shared/video/useRepVideo';

const APPEARANCES = {
  add: { icon: 'video-outline', color: 'primary', background: 'primaryContainer' },
  options: { icon: 'video-check', color: 'made', background: 'madeContainer' },
};

// The banner floats over the app bar, so no control moves and the rep can still be charted and saved.
export function VideoButton({ draftRep }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { clip, isAttaching, bannerProps, overlays, openSheet } = useRepVideo(draftRep);
  const mode = clip ? 'options' : 'add';
  const { icon, color, background } = APPEARANCES[mode];

  return (
    <>
      <Touchable
        aria-label={t(`video.${mode}`)}
        aria-busy={isAttaching}
        disabled={isAttaching}
        onPress={() => openSheet(mode)}
        style={[styles.button, { backgroundColor: colors[background] }]}
      >
        {isAttaching ? <ActivityIndicator /> : <Icon name={icon} color={color} size={30} />}
      </Touchable>
      {bannerProps && (
        <Portal>
          <Banner {...bannerProps} style={[styles.banner, { marginTop: insets.top + 4 }]} />
        </Portal>
      )}
      {overlays}
    </>
  );
}

const styles = StyleSheet.create({
  button: { width: 64, alignItems: 'center', justifyContent: 'center', borderRadius: CARD_RADIUS },
  banner: { marginHorizontal: 8, boxShadow: FLOATING_SHADOW },
});

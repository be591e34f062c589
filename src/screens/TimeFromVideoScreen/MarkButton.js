import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { IconButton, Text, Touchable, useFormatter, ValueText } from '../../components';
import { getFrameIndex } from '../../domain/clipTimeline';
import { CARD_RADIUS } from '../../theme/metrics';

// Marks the shown frame. Once markSec is set, a second button returns to that frame.
export function MarkButton({ label, markSec, isNext, playback, onMark }) {
  const { t, formatParts, formatOptionalValue } = useFormatter();
  const { colors } = useTheme();
  const isMarked = markSec !== null;
  const markFrameIndex = isMarked ? getFrameIndex(playback.timeline, markSec) : null;
  const isShown = markFrameIndex === playback.frameIndex;
  const borderColor = isNext ? colors.accent : colors.surface;

  return (
    <View style={[styles.card, { backgroundColor: colors.surface, borderColor }]}>
      <Touchable
        aria-label={t('videoTiming.setMark', { label })}
        aria-valuetext={formatOptionalValue(markSec, 'time')}
        onPress={onMark}
        style={styles.markButton}
      >
        <Text variant="label" color="textSecondary" numberOfLines={1} isCompact>
          {label}
        </Text>
        {isMarked ? (
          <ValueText {...formatParts(markSec, 'time')} variant="title" />
        ) : (
          <Text
            variant="bodyStrong"
            color={isNext ? 'accent' : 'text'}
            numberOfLines={1}
            isCompact
            style={styles.prompt}
          >
            {t('videoTiming.tapToMark')}
          </Text>
        )}
      </Touchable>
      {isMarked && (
        <IconButton
          icon={isShown ? 'check-circle' : 'crosshairs-gps'}
          color={isShown ? 'made' : 'primary'}
          label={t('videoTiming.showMark', { label })}
          onPress={() => playback.seekToFrame(markFrameIndex)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: CARD_RADIUS,
    borderWidth: 2,
  },
  markButton: { flex: 1, paddingLeft: 12, paddingTop: 8, paddingBottom: 4 },
  prompt: { lineHeight: 34 },
});

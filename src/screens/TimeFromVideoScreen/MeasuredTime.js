import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { joinTexts, Text, useAnnouncement, useFormatter, ValueText } from '../../components';

// In a shorter window the digits are smaller, which leaves more height to the video.
const TALL_WINDOW_HEIGHT = 720;

// measurement is the result of measureClipTime.
export function MeasuredTime({ measurement, timeField }) {
  const { t, formatParts, formatValue, formatOptionalValue } = useFormatter();
  const isTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  const { error, timeSec = null, precisionSec, captureFrameRate } = measurement;
  const caption = error
    ? t([`videoTiming.${timeField}.${error}`, `videoTiming.${error}`])
    : joinTexts([
        t(`fields.${timeField}`),
        t('videoTiming.precision', {
          precision: formatValue(precisionSec, 'time'),
          frameRate: captureFrameRate,
        }),
      ]);
  useAnnouncement(joinTexts([formatOptionalValue(timeSec, 'time'), caption]));

  return (
    <View style={styles.container}>
      <ValueText
        {...formatParts(timeSec, 'time')}
        variant={isTall ? 'stopwatch' : 'statistic'}
        color={error ? 'textSecondary' : 'text'}
      />
      <Text
        variant="secondary"
        color={error === 'markOrder' ? 'error' : 'textSecondary'}
        align="center"
        isCompact
      >
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
});

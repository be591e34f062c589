import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { BUTTON_HEIGHT, SCREEN_PADDING } from '../../theme/metrics';
import { Chip } from '../Chip';
import { ValueText } from '../Figure';
import { IconButton } from '../IconButton';
import { useFormatter } from '../LocalizationProvider';
import { FrameStepButton } from './FrameStepButton';
import { useIsRotated } from './RotatedView';
import { Scrubber } from './Scrubber';

function OutlinedIconButton({ isSelected = false, ...iconButtonProps }) {
  const { colors } = useTheme();

  return (
    <IconButton
      color={isSelected ? 'onPrimary' : 'text'}
      background={isSelected ? 'primary' : 'surface'}
      hitSlop={4}
      style={[styles.outlinedButton, { borderColor: isSelected ? colors.primary : colors.outline }]}
      {...iconButtonProps}
    />
  );
}

export function PlaybackControls({ playback, isFullScreen, onToggleFullScreen }) {
  const { t, formatParts } = useFormatter();
  const isRotated = useIsRotated();
  const { isPlaying, isLooping, positionSec, rate } = playback;

  return (
    <View style={[styles.controls, isRotated && styles.singleRowControls]}>
      <View style={[styles.row, isRotated && styles.flexibleRow]}>
        <ValueText {...formatParts(positionSec, 'time')} variant="titleSmall" style={styles.time} />
        <Scrubber playback={playback} />
        <OutlinedIconButton
          role="switch"
          aria-checked={isLooping}
          icon="repeat"
          label={t('player.loop')}
          isSelected={isLooping}
          onPress={playback.toggleLooping}
        />
      </View>
      <View style={styles.row}>
        <View style={styles.side}>
          <Chip
            aria-label={t('player.rateLabel', { rate })}
            label={t('player.rate', { rate })}
            onPress={playback.cycleRate}
            style={styles.rateChip}
          />
        </View>
        <View style={[styles.row, styles.transport]}>
          <FrameStepButton
            icon="step-backward"
            label={t('player.previousFrame')}
            onStep={() => playback.stepFrames(-1)}
          />
          <IconButton
            icon={isPlaying ? 'pause' : 'play'}
            label={isPlaying ? t('player.pause') : t('player.play')}
            iconSize={30}
            color="onPrimary"
            background="primary"
            onPress={playback.togglePlaying}
            style={styles.playButton}
          />
          <FrameStepButton
            icon="step-forward"
            label={t('player.nextFrame')}
            onStep={() => playback.stepFrames(1)}
          />
        </View>
        <View style={[styles.side, styles.endSide]}>
          <OutlinedIconButton
            icon={isFullScreen ? 'fullscreen-exit' : 'fullscreen'}
            label={isFullScreen ? t('player.exitFullScreen') : t('player.fullScreen')}
            onPress={onToggleFullScreen}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SCREEN_PADDING, paddingTop: 4, paddingBottom: 10 },
  singleRowControls: { flexDirection: 'row', gap: 8, paddingBottom: 4 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 4 },
  flexibleRow: { flex: 1 },
  time: { minWidth: 56 },
  // The padding leaves room for hitSlop, which cannot extend past its parent.
  side: { width: 72, alignItems: 'flex-start', paddingVertical: 4 },
  endSide: { alignItems: 'flex-end' },
  transport: { gap: 12 },
  rateChip: { width: 64, paddingHorizontal: 0 },
  playButton: { width: BUTTON_HEIGHT, height: BUTTON_HEIGHT, borderRadius: BUTTON_HEIGHT / 2 },
  outlinedButton: { width: 52, height: 40, borderRadius: 20, borderWidth: 1 },
});

import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { isPlausibleTime, MAX_TIME_SEC, parseTimeInput } from '../../domain/timing';
import { CARD_RADIUS } from '../../theme/metrics';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useFormatter } from '../LocalizationProvider';
import { NumberDialog } from '../NumberDialog';
import { Text } from '../Text';
import { KeepTimeDialog } from './KeepTimeDialog';
import { RunningDigits, StopwatchDigits } from './StopwatchDigits';
import { useStopwatch } from './useStopwatch';

// value is in seconds, or null. onRunningChange must have a stable reference.
export function Stopwatch({ label, value, isSmall = false, onChange, onRunningChange }) {
  const { t, formatParts, formatValue } = useFormatter();
  const { colors } = useTheme();
  const [unconfirmedTimeSec, setUnconfirmedTimeSec] = useState(null);
  const [isEditing, setIsEditing] = useState(false);
  const hasValue = value !== null;
  const { isRunning, startedAtMs, pressHandlers } = useStopwatch({
    canStart: !hasValue,
    onStop: submitTime,
  });

  useEffect(() => {
    onRunningChange(isRunning);
    return () => onRunningChange(false);
  }, [isRunning, onRunningChange]);

  function submitTime(timeSec) {
    if (timeSec === null || isPlausibleTime(timeSec)) onChange(timeSec);
    else setUnconfirmedTimeSec(timeSec);
  }

  function keepUnconfirmedTime() {
    onChange(unconfirmedTimeSec);
    setUnconfirmedTimeSec(null);
  }

  const hint = isRunning ? t('stopwatch.tapToStop') : t('stopwatch.tapToStart');
  const color = isRunning ? 'onAccent' : 'onAppBar';
  const digitsProps = { color, variant: isSmall ? 'statistic' : 'stopwatch' };
  const buttonProps = { color: 'onAppBar', background: 'translucentFill' };

  return (
    <View style={styles.container}>
      <Pressable
        role="button"
        aria-label={t('stopwatch.label', { label })}
        aria-valuetext={hasValue ? formatValue(value, 'time') : hint}
        style={[
          styles.face,
          isSmall && styles.smallFace,
          { backgroundColor: isRunning ? colors.accent : colors.emphasisSurface },
        ]}
        {...pressHandlers}
      >
        <View>
          <Text variant="label" color={isRunning ? 'onAccent' : 'onAppBarSecondary'} isCompact>
            {label}
          </Text>
          {isRunning ? (
            <RunningDigits startedAtMs={startedAtMs} {...digitsProps} />
          ) : (
            <StopwatchDigits timeSec={value ?? 0} {...digitsProps} />
          )}
        </View>
        {!hasValue && (
          <View style={[styles.hint, !isRunning && styles.hintBesideButton]}>
            <Text
              variant="heading"
              color={isRunning ? 'onAccent' : 'accent'}
              align="right"
              isCompact
              style={styles.hintText}
            >
              {hint}
            </Text>
            {isRunning && <Icon name="stop-circle" size={36} color={color} />}
          </View>
        )}
      </Pressable>
      {!isRunning && (
        <View style={styles.buttons}>
          {hasValue && (
            <IconButton
              icon="restore"
              label={t('stopwatch.reset')}
              onPress={() => onChange(null)}
              {...buttonProps}
            />
          )}
          <IconButton
            icon="pencil-outline"
            label={t('stopwatch.edit')}
            onPress={() => setIsEditing(true)}
            {...buttonProps}
          />
        </View>
      )}
      {isEditing && (
        <NumberDialog
          title={label}
          label={t('stopwatch.seconds')}
          initialText={hasValue ? formatParts(value, 'time').text : ''}
          parseInput={parseTimeInput}
          errorValues={{ max: formatValue(MAX_TIME_SEC, 'time') }}
          onSubmit={submitTime}
          onClose={() => setIsEditing(false)}
        />
      )}
      {unconfirmedTimeSec !== null && (
        <KeepTimeDialog
          timeSec={unconfirmedTimeSec}
          onKeep={keepUnconfirmedTime}
          onDiscard={() => setUnconfirmedTimeSec(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  face: {
    minHeight: 104,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingTop: 6,
    borderRadius: CARD_RADIUS,
    userSelect: 'none',
  },
  smallFace: { minHeight: 64, paddingTop: 2 },
  hint: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    paddingBottom: 6,
  },
  hintBesideButton: { paddingRight: 60 },
  hintText: { flexShrink: 1 },
  buttons: { position: 'absolute', right: 16, flexDirection: 'row', gap: 10 },
});

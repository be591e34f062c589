import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { AppBar, Button, FormExitGuard, Screen, useContentStyle } from '../../components';
import { KeepTimeDialog } from '../../components/Stopwatch/KeepTimeDialog';
import { ClipPlayer } from '../../components/video/ClipPlayer';
import { usePlayback } from '../../components/video/usePlayback';
import { createClipTimeline } from '../../domain/clipTimeline';
import { measureClipTime } from '../../domain/clipTiming';
import { getKindRules } from '../../domain/kinds';
import { isPlausibleTime } from '../../domain/timing';
import { updateClip } from '../../redux/clipThunks';
import { selectRep, selectRepClip } from '../../redux/repSelectors';
import { updateRep } from '../../redux/repThunks';
import { useServices } from '../../services/ServicesContext';
import { ClipFileGate } from '../shared/video/ClipFileGate';
import { ClipSpeedChip } from './ClipSpeedChip';
import { MarkButton } from './MarkButton';
import { MeasuredTime } from './MeasuredTime';

// route.params is the key of a saved or draft rep that has a clip. A mark is stored as it is set,
// and the rep's time changes only with "Use this time".
export function TimeFromVideoScreen({ navigation, route }) {
  const repKey = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const contentStyle = useContentStyle();
  const rep = useSelector((state) => selectRep(state, repKey));
  const clip = useSelector((state) => selectRepClip(state, repKey));
  const playback = usePlayback(createClipTimeline(clip), clip.startTimeSec ?? 0);
  const [isConfirmingTime, setIsConfirmingTime] = useState(false);
  // FormExitGuard closes the screen once, also after a double tap.
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { timeField } = getKindRules(rep.kind);
  const measurement = measureClipTime(clip);
  const { timeSec, error } = measurement;

  function markFrame(markField) {
    playback.pausePlayback();
    haptics.playImpact();
    dispatch(updateClip(repKey, { [markField]: playback.positionSec }));
  }

  function saveTime() {
    setIsConfirmingTime(false);
    dispatch(updateRep(repKey, { [timeField]: timeSec }));
    setIsSubmitted(true);
  }

  return (
    <Screen>
      <AppBar
        title={t('videoTiming.title')}
        subtitle={t('videoTiming.subtitle')}
        backType="close"
        actions={
          clip.source === 'library' && (
            <ClipSpeedChip
              factor={clip.slowMotionFactor}
              onChange={(slowMotionFactor) => dispatch(updateClip(repKey, { slowMotionFactor }))}
            />
          )
        }
      />
      <ClipFileGate rep={rep} clip={clip} missingStyle={contentStyle} onUnlink={navigation.goBack}>
        <ClipPlayer playback={playback} videoStyle={styles.video} />
        <View style={[contentStyle, styles.panel]}>
          <View style={styles.marks}>
            <MarkButton
              label={t(`videoTiming.${timeField}.start`)}
              markSec={clip.startTimeSec}
              isNext={error === 'startMissing'}
              playback={playback}
              onMark={() => markFrame('startTimeSec')}
            />
            <MarkButton
              label={t(`videoTiming.${timeField}.end`)}
              markSec={clip.endTimeSec}
              isNext={error === 'endMissing' || error === 'markOrder'}
              playback={playback}
              onMark={() => markFrame('endTimeSec')}
            />
          </View>
          <MeasuredTime measurement={measurement} timeField={timeField} />
          <Button
            label={t('videoTiming.useTime')}
            disabled={Boolean(error)}
            onPress={isPlausibleTime(timeSec) ? saveTime : () => setIsConfirmingTime(true)}
          />
        </View>
      </ClipFileGate>
      {isConfirmingTime && (
        <KeepTimeDialog
          timeSec={timeSec}
          onKeep={saveTime}
          onDiscard={() => setIsConfirmingTime(false)}
        />
      )}
      <FormExitGuard hasChanges={false} isSubmitted={isSubmitted} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  video: { flex: 1 },
  panel: { gap: 10, paddingTop: 0 },
  marks: { flexDirection: 'row', gap: 8 },
});

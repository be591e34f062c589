import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallowEqual, useSelector } from 'react-redux';

import { AppBar, AppBarAction, Screen, useContentStyle } from '../../components';
import { ClipPlayer } from '../../components/video/ClipPlayer';
import { usePlayback } from '../../components/video/usePlayback';
import { createComparisonTimeline } from '../../domain/clipTimeline';
import { getRepKey } from '../../domain/reps';
import { selectComparableReps } from '../../redux/clipSelectors';
import { selectRep, selectRepClip } from '../../redux/repSelectors';
import { ClipFileGate } from '../shared/video/ClipFileGate';
import { ComparableRepList } from './ComparableRepList';
import { RepCaption } from './RepCaption';

function Comparison({ reps, onChangeRep }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const contentStyle = useContentStyle();
  const clips = useSelector(
    (state) => reps.map((rep) => selectRepClip(state, getRepKey(rep))),
    shallowEqual,
  );
  const playback = usePlayback(createComparisonTimeline(clips));
  const isAligned = clips.every((clip) => clip.startTimeSec !== null);

  return (
    <Screen>
      <AppBar
        title={t('videoComparison.title')}
        subtitle={isAligned ? t('videoComparison.aligned') : t('videoComparison.unaligned')}
        backType="close"
        actions={
          <AppBarAction
            icon="swap-horizontal"
            label={t('videoComparison.changeRep')}
            onPress={onChangeRep}
          />
        }
      />
      <ClipFileGate
        rep={reps[1]}
        clip={clips[1]}
        missingStyle={contentStyle}
        onUnlink={onChangeRep}
      >
        <View style={[styles.fill, { paddingBottom: insets.bottom }]}>
          <ClipPlayer
            playback={playback}
            videoStyle={styles.fill}
            renderCaption={(clip) => <RepCaption rep={reps[clips.indexOf(clip)]} clip={clip} />}
          />
        </View>
      </ClipFileGate>
    </Screen>
  );
}

// route.params is the key of a saved rep whose clip file exists.
export function CompareScreen({ route }) {
  const { t } = useTranslation();
  const rep = useSelector((state) => selectRep(state, route.params));
  const comparableReps = useSelector((state) => selectComparableReps(state, rep));
  const [otherRepId, setOtherRepId] = useState(null);
  const otherRep = comparableReps.find(({ id }) => id === otherRepId);

  if (otherRep)
    return <Comparison reps={[rep, otherRep]} onChangeRep={() => setOtherRepId(null)} />;

  return (
    <Screen>
      <AppBar
        title={t('videoComparison.title')}
        subtitle={t('videoComparison.chooseRep', { seq: rep.seq })}
        backType="close"
      />
      <ComparableRepList reps={comparableReps} onSelect={({ id }) => setOtherRepId(id)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

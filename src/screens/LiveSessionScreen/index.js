import { useKeepAwake } from 'expo-keep-awake';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Button, Screen, ScreenFooter } from '../../components';
import { selectAthlete } from '../../redux/athleteSelectors';
import { selectDraftRep } from '../../redux/draftSlice';
import { updateDraftRep } from '../../redux/liveSessionThunks';
import { selectConfirmedLiveReps } from '../../redux/repSelectors';
import { selectActiveSessionLog } from '../../redux/sessionSelectors';
import { RepEditor } from '../../repKinds/RepEditor';
import { ChartedSetProgress } from './ChartedSetProgress';
import { EndSessionDialog, StaleSessionPrompt } from './EndSessionDialogs';
import { KindSelector } from './KindSelector';
import { LastRepRow } from './LastRepRow';
import { LiveSessionAppBar } from './LiveSessionAppBar';
import { RepLimitSheet } from './RepLimitSheet';
import { useSaveRep } from './useSaveRep';
import { VideoButton } from './VideoButton';

function LiveSession({ session, draftRep }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const reps = useSelector(selectConfirmedLiveReps);
  const { athleteId, kind } = draftRep;
  const athlete = useSelector((state) => selectAthlete(state, athleteId));
  const [isStopwatchRunning, setIsStopwatchRunning] = useState(false);
  const [isEndRequested, setIsEndRequested] = useState(false);
  const { saveRep, errorMessage, isLimitSheetVisible, hideLimitSheet } = useSaveRep({
    draftRep,
    isStopwatchRunning,
  });
  useKeepAwake('liveSession', { suppressDeactivateWarnings: true });

  const panelReps = useMemo(
    () => reps.filter((rep) => rep.athleteId === athleteId && rep.kind === kind),
    [reps, athleteId, kind],
  );
  const hasSeveralAthletes = session.athleteIds.length > 1;
  const changeDraftRep = (changes) => dispatch(updateDraftRep(changes));

  function requestEnd() {
    hideLimitSheet();
    setIsEndRequested(true);
  }

  const panelHeader =
    session.type === 'mixed' ? (
      <KindSelector draftRep={draftRep} onChange={changeDraftRep} />
    ) : (
      <ChartedSetProgress session={session} athleteId={athleteId} athleteReps={panelReps} />
    );

  return (
    <Screen>
      <LiveSessionAppBar
        session={session}
        reps={reps}
        athleteId={athleteId}
        isStopwatchRunning={isStopwatchRunning}
        onEnd={requestEnd}
      />
      <RepEditor
        rep={draftRep}
        sessionReps={panelReps}
        header={panelHeader}
        onChange={changeDraftRep}
        onRunningChange={setIsStopwatchRunning}
      />
      <ScreenFooter style={styles.footer}>
        <LastRepRow
          rep={reps.at(-1)}
          showsAthlete={hasSeveralAthletes}
          errorMessage={errorMessage}
        />
        <View style={styles.buttons}>
          <VideoButton draftRep={draftRep} />
          <Button
            label={t('live.saveRep')}
            labelSuffix={hasSeveralAthletes && t('live.forAthlete', { name: athlete.name })}
            numberOfLines={1}
            onPress={saveRep}
            style={styles.saveButton}
          />
        </View>
      </ScreenFooter>
      <RepLimitSheet
        isVisible={isLimitSheetVisible}
        session={session}
        repCount={reps.length}
        onLimitLifted={saveRep}
        onEnd={requestEnd}
        onDismiss={hideLimitSheet}
      />
      {isEndRequested && (
        <EndSessionDialog
          session={session}
          reps={reps}
          draftRep={draftRep}
          onCancel={() => setIsEndRequested(false)}
        />
      )}
      <StaleSessionPrompt session={session} reps={reps} draftRep={draftRep} />
    </Screen>
  );
}

export function LiveSessionScreen() {
  const session = useSelector((state) => selectActiveSessionLog(state)?.session);
  const draftRep = useSelector(selectDraftRep);

  return session && draftRep ? <LiveSession session={session} draftRep={draftRep} /> : <Screen />;
}

const styles = StyleSheet.create({
  footer: { paddingTop: 0, paddingHorizontal: 12 },
  buttons: { flexDirection: 'row', gap: 8 },
  saveButton: { flex: 1 },
});

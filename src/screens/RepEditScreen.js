import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { AppBar, Banner, Button, FormExitGuard, Screen, ScreenFooter } from '../components';
import { selectAthlete } from '../redux/athleteSelectors';
import { selectRep } from '../redux/repSelectors';
import { updateRep } from '../redux/repThunks';
import { RepEditor } from '../repKinds/RepEditor';
import { getRepErrorMessage } from './shared/repErrorMessage';

const NO_REPS = [];

// route.params is a rep key.
export function RepEditScreen({ route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const savedRep = useSelector((state) => selectRep(state, route.params));
  const athlete = useSelector((state) => selectAthlete(state, savedRep.athleteId));
  const [changes, setChanges] = useState({});
  const [isStopwatchRunning, setIsStopwatchRunning] = useState(false);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const rep = { ...savedRep, ...changes };
  const errorMessage = getRepErrorMessage({ rep, isStopwatchRunning, t });

  function submitForm() {
    setIsErrorVisible(true);
    if (errorMessage) return;
    dispatch(updateRep(route.params, changes));
    setIsSubmitted(true);
  }

  return (
    <Screen>
      <AppBar
        title={t('repDetail.editTitle', { seq: rep.seq })}
        subtitle={athlete.name}
        backType="close"
      />
      <RepEditor
        rep={rep}
        sessionReps={NO_REPS}
        onChange={(newChanges) => setChanges((oldChanges) => ({ ...oldChanges, ...newChanges }))}
        onRunningChange={setIsStopwatchRunning}
      />
      <ScreenFooter style={styles.footer}>
        {isErrorVisible && errorMessage && <Banner message={errorMessage} />}
        <Button label={t('repDetail.saveChanges')} onPress={submitForm} />
      </ScreenFooter>
      <FormExitGuard hasChanges={!shallowEqual(rep, savedRep)} isSubmitted={isSubmitted} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 8, paddingHorizontal: 12 },
});

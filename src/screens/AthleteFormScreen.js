import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { AppBar, Button, FormExitGuard, Screen, ScreenContent, ScreenFooter } from '../components';
import { selectAthlete } from '../redux/athleteSelectors';
import { addAthlete, updateAthlete } from '../redux/athleteThunks';
import { addAthleteToActiveSession } from '../redux/liveSessionThunks';
import { AthleteFields } from './shared/AthleteFields';
import { useAthleteForm } from './shared/useAthleteForm';

// Edits route.params.athleteId, or adds an athlete when it is absent.
export function AthleteFormScreen({ route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { athleteId, joinsActiveSession } = route.params ?? {};
  const athlete = useSelector((state) => selectAthlete(state, athleteId));
  const form = useAthleteForm(athlete);
  const [isSubmitted, setIsSubmitted] = useState(false);
  // Both presses of a double tap can arrive before the next render.
  const isSubmittedRef = useRef(false);

  async function createAthlete(fields) {
    const newAthleteId = await dispatch(addAthlete(fields));
    if (joinsActiveSession) dispatch(addAthleteToActiveSession(newAthleteId));
  }

  function submitForm() {
    const fields = form.validateForm();
    if (!fields || isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    setIsSubmitted(true);
    if (athlete) dispatch(updateAthlete(athleteId, fields));
    else createAthlete(fields);
  }

  return (
    <Screen>
      <AppBar
        title={athlete ? t('athleteForm.editTitle') : t('athleteForm.newTitle')}
        backType="close"
      />
      <ScreenContent>
        <AthleteFields form={form} hasJerseyField />
      </ScreenContent>
      <ScreenFooter>
        <Button label={t('athleteForm.save')} onPress={submitForm} />
      </ScreenFooter>
      <FormExitGuard hasChanges={form.hasChanges} isSubmitted={isSubmitted} />
    </Screen>
  );
}

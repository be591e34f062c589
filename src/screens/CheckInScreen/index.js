import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import {
  AppBar,
  AppBarAction,
  Banner,
  Button,
  Chip,
  Dialog,
  FormExitGuard,
  joinTexts,
  NoteField,
  Screen,
  ScreenContent,
  ScreenFooter,
  useTouchBlocker,
} from '../../components';
import { DiscardChangesDialog } from '../../components/DiscardChanges';
import {
  EMPTY_CHECK_IN_VALUES,
  findCheckIn,
  hasRequiredRatings,
  RATING_FIELDS_BY_PHASE,
} from '../../domain/checkIns';
import { pickFields } from '../../domain/reps';
import { isTextTooLong, MAX_NOTE_LENGTH } from '../../domain/text';
import { selectAthlete } from '../../redux/athleteSelectors';
import { selectSessionLog } from '../../redux/sessionSelectors';
import { deleteCheckIn, saveCheckIn } from '../../redux/sessionThunks';
import { RatingCard } from './RatingCard';

function CheckInForm({ sessionId, athleteId, phase, progressText, isSubmitted, onDone }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const athlete = useSelector((state) => selectAthlete(state, athleteId));
  const checkIn = useSelector((state) =>
    findCheckIn(selectSessionLog(state, sessionId).checkIns, { athleteId, phase }),
  );
  const savedValues = pickFields(
    checkIn ?? EMPTY_CHECK_IN_VALUES,
    Object.keys(EMPTY_CHECK_IN_VALUES),
  );
  const [values, setValues] = useState(savedValues);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const [openDialog, setOpenDialog] = useState(null);
  const hasChanges = !shallowEqual(values, savedValues);

  const changeValues = (changes) => setValues({ ...values, ...changes });
  const closeDialog = () => setOpenDialog(null);

  function submitForm() {
    setIsErrorVisible(true);
    if (!hasRequiredRatings(values) || isTextTooLong(values.note, MAX_NOTE_LENGTH)) return;
    dispatch(saveCheckIn({ sessionId, athleteId, phase, ...values, note: values.note.trim() }));
    onDone();
  }

  function confirmDelete() {
    closeDialog();
    dispatch(deleteCheckIn(checkIn));
    onDone();
  }

  const action = checkIn ? (
    <AppBarAction
      icon="delete-outline"
      label={t('checkIn.delete')}
      onPress={() => setOpenDialog('delete')}
    />
  ) : (
    <Chip
      variant="appBar"
      label={t('checkIn.skip')}
      onPress={hasChanges ? () => setOpenDialog('skip') : onDone}
      style={styles.skipChip}
    />
  );

  return (
    <Screen>
      <AppBar
        title={t(`checkIn.${phase}.title`)}
        subtitle={joinTexts([progressText, athlete.name])}
        backType="close"
        actions={action}
      />
      <ScreenContent>
        {RATING_FIELDS_BY_PHASE[phase].map((field) => (
          <RatingCard
            key={field}
            field={field}
            value={values[field]}
            onChange={(rating) => changeValues({ [field]: rating })}
          />
        ))}
        <NoteField
          placeholder={t('common.optional')}
          value={values.note}
          onChangeText={(note) => changeValues({ note })}
        />
      </ScreenContent>
      <ScreenFooter style={styles.footer}>
        {isErrorVisible && !hasRequiredRatings(values) && (
          <Banner message={t('checkIn.ratingsRequired')} />
        )}
        <Button label={t('checkIn.save')} onPress={submitForm} />
      </ScreenFooter>
      {openDialog === 'skip' && <DiscardChangesDialog onConfirm={onDone} onCancel={closeDialog} />}
      {openDialog === 'delete' && (
        <Dialog
          title={t('checkIn.deleteTitle')}
          message={t('checkIn.deleteMessage')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={confirmDelete}
          onCancel={closeDialog}
        />
      )}
      <FormExitGuard hasChanges={hasChanges} isSubmitted={isSubmitted} />
    </Screen>
  );
}

// Shows one form for each of route.params.athleteIds in turn.
export function CheckInScreen({ route }) {
  const { t } = useTranslation();
  const { sessionId, athleteIds, phase } = route.params;
  const [doneCount, setDoneCount] = useState(0);
  const athleteIndex = Math.min(doneCount, athleteIds.length - 1);
  const blockTouches = useTouchBlocker();

  function showNextAthlete() {
    blockTouches();
    setDoneCount(athleteIndex + 1);
  }

  return (
    <CheckInForm
      key={athleteIndex}
      sessionId={sessionId}
      athleteId={athleteIds[athleteIndex]}
      phase={phase}
      progressText={
        athleteIds.length > 1 &&
        t('common.position', { position: athleteIndex + 1, total: athleteIds.length })
      }
      isSubmitted={doneCount === athleteIds.length}
      onDone={showNextAthlete}
    />
  );
}

const styles = StyleSheet.create({
  skipChip: { marginRight: 8 },
  footer: { gap: 8 },
});

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import {
  Button,
  Icon,
  joinTexts,
  Text,
  Touchable,
  useAnnouncement,
  useFormatter,
} from '../../components';
import { getRepKey } from '../../domain/reps';
import { selectAthlete } from '../../redux/athleteSelectors';
import { undoRep } from '../../redux/liveSessionThunks';
import { selectNewBests } from '../../redux/personalBestSelectors';
import { getRepKind } from '../../repKinds';
import { DeleteRepDialog } from '../shared/DeleteRepDialog';
import { formatNewBest } from '../shared/personalBestText';
import { useDoubleTapGuard } from './useDoubleTapGuard';

function SavedRep({ rep, showsAthlete }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const athlete = useSelector((state) => selectAthlete(state, rep.athleteId));
  const newBest = useSelector((state) => selectNewBests(state, rep.sessionId)).find(
    (best) => best.rep.id === rep.id,
  );
  const [isConfirmingUndo, setIsConfirmingUndo] = useState(false);
  const { isSecondPress, recordPress } = useDoubleTapGuard();

  const repNumber = t('common.repNumber', { seq: rep.seq });
  const { summary } = getRepKind(rep.kind).describeRep(rep, formatter);
  const description = joinTexts([repNumber, showsAthlete && athlete.name, summary]);
  const newBestText = newBest && formatNewBest(newBest, formatter);
  useAnnouncement(joinTexts([description, newBestText]));

  function removeRep() {
    setIsConfirmingUndo(false);
    dispatch(undoRep(rep));
  }

  function requestUndo() {
    if (isSecondPress()) return;
    recordPress();
    // A result can be charted again, but a video or a note cannot.
    if (rep.videoId !== null || rep.note !== '') setIsConfirmingUndo(true);
    else removeRep();
  }

  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate('RepDetail', getRepKey(rep))}
        style={styles.repButton}
      >
        <Text
          variant="secondary"
          color="textSecondary"
          numberOfLines={newBest ? 1 : 2}
          ellipsizeMode="middle"
          isCompact
        >
          {description}
        </Text>
        {newBest && (
          <View style={styles.newBest}>
            <Icon name="trophy" size={14} color="made" />
            <Text
              variant="secondaryStrong"
              color="made"
              numberOfLines={1}
              isCompact
              style={styles.message}
            >
              {newBestText}
            </Text>
          </View>
        )}
      </Touchable>
      <Button
        variant="text"
        isSmall
        icon="undo-variant"
        label={t('live.undo')}
        onPress={requestUndo}
        style={styles.undoButton}
      />
      {isConfirmingUndo && (
        <DeleteRepDialog
          rep={rep}
          onConfirm={removeRep}
          onCancel={() => setIsConfirmingUndo(false)}
        />
      )}
    </View>
  );
}

// The row has one height in all three states, so that no control moves.
export function LastRepRow({ rep, showsAthlete, errorMessage }) {
  const { t } = useTranslation();
  useAnnouncement(errorMessage);

  if (errorMessage) {
    return (
      <View style={styles.row}>
        <Icon name="alert-circle" size={20} color="error" />
        <Text role="alert" variant="bodyStrong" color="error" isCompact style={styles.message}>
          {errorMessage}
        </Text>
      </View>
    );
  }

  if (rep) return <SavedRep rep={rep} showsAthlete={showsAthlete} />;

  return (
    <View style={styles.row}>
      <Text variant="secondary" color="textSecondary" isCompact>
        {t('live.noReps')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: 4 },
  repButton: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  newBest: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  message: { flex: 1 },
  undoButton: { paddingHorizontal: 4 },
});

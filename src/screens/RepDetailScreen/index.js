import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import {
  AppBar,
  AppBarAction,
  Banner,
  Card,
  ChoiceDialog,
  FigureRow,
  joinTexts,
  OverflowMenu,
  Screen,
  ScreenContent,
  useFormatter,
} from '../../components';
import { getRepKey } from '../../domain/reps';
import { deleteRep, updateRep } from '../../redux/repThunks';
import { selectSessionAthletes, selectSessionLog } from '../../redux/sessionSelectors';
import { getRepKind } from '../../repKinds';
import { createAthleteOption } from '../shared/athleteOptions';
import { DeleteRepDialog } from '../shared/DeleteRepDialog';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { NoteCard } from '../shared/NoteCard';
import { useRepVideo } from '../shared/video/useRepVideo';
import { RepPager } from './RepPager';
import { RepVideo, RepVideoButtons } from './RepVideo';
import { useVideoMenuItems } from './useVideoMenuItems';

function RepDetail({ rep, pagedReps, navigation }) {
  const formatter = useFormatter();
  const { t, formatDay, formatTimeOfDay } = formatter;
  const dispatch = useDispatch();
  const athletes = useSelector((state) => selectSessionAthletes(state, rep.sessionId));
  const [openDialog, setOpenDialog] = useState(null);
  const { RepDrawing, getRepFigures } = getRepKind(rep.kind);
  const athlete = athletes.find(({ id }) => id === rep.athleteId);
  const repKey = getRepKey(rep);
  const video = useRepVideo(rep);
  const videoMenuItems = useVideoMenuItems(video);

  const closeDialog = () => setOpenDialog(null);

  function confirmDelete() {
    closeDialog();
    navigation.goBack();
    dispatch(deleteRep(repKey));
  }

  const menuItems = [
    ...videoMenuItems,
    athletes.length > 1 && {
      icon: 'account-switch-outline',
      label: t('repDetail.reassign'),
      onPress: () => setOpenDialog('reassign'),
    },
    {
      icon: 'delete-outline',
      label: t('repDetail.delete'),
      isDestructive: true,
      onPress: () => setOpenDialog('delete'),
    },
  ];

  return (
    <Screen>
      <AppBar
        title={joinTexts([t(`sessionTypes.${rep.kind}`), t('common.repNumber', { seq: rep.seq })])}
        subtitle={joinTexts([
          athlete.name,
          `${formatDay(rep.createdAt)} ${formatTimeOfDay(rep.createdAt)}`,
        ])}
        backType="back"
        actions={
          <>
            <AppBarAction
              icon="pencil-outline"
              label={t('repDetail.edit')}
              onPress={() => navigation.navigate('RepEdit', repKey)}
            />
            <OverflowMenu items={menuItems} />
          </>
        }
      />
      {video.bannerProps && <Banner {...video.bannerProps} style={styles.banner} />}
      <ScreenContent>
        {video.clip && <RepVideo key={video.clip.id} rep={rep} clip={video.clip} />}
        <Card>
          <FigureRow figures={getRepFigures(rep, formatter)} />
          <RepDrawing rep={rep} />
        </Card>
        <RepVideoButtons rep={rep} video={video} />
        <NoteCard
          title={t('common.note')}
          placeholder={t('repDetail.noteHint')}
          note={rep.note}
          onSave={(note) => dispatch(updateRep(repKey, { note }))}
        />
      </ScreenContent>
      <RepPager
        reps={pagedReps}
        currentRep={rep}
        onSelect={({ id }) => navigation.setParams({ repId: id })}
      />
      {video.overlays}
      {openDialog === 'delete' && (
        <DeleteRepDialog rep={rep} onConfirm={confirmDelete} onCancel={closeDialog} />
      )}
      {openDialog === 'reassign' && (
        <ChoiceDialog
          title={t('repDetail.reassignTitle')}
          options={athletes.map((option) => createAthleteOption(option, t))}
          value={rep.athleteId}
          onChange={(athleteId) => dispatch(updateRep(repKey, { athleteId }))}
          onDismiss={closeDialog}
        />
      )}
    </Screen>
  );
}

// With route.params.athleteId, previous and next stay within that athlete's reps.
export function RepDetailScreen({ navigation, route }) {
  const { sessionId, repId, athleteId } = route.params;
  const reps = useSelector((state) => selectSessionLog(state, sessionId)?.reps);
  const rep = reps?.find(({ id }) => id === repId);
  if (!rep) return <MissingRecordScreen />;

  const pagedReps = reps.filter(
    (other) => !athleteId || other.athleteId === athleteId || other === rep,
  );

  return <RepDetail rep={rep} pagedReps={pagedReps} navigation={navigation} />;
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0 },
});

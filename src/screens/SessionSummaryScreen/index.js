import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import {
  EmptyState,
  joinTexts,
  ListCardItem,
  Screen,
  SectionTitle,
  useContentStyle,
} from '../../components';
import { CATEGORIES, getRepCategory } from '../../domain/categories';
import { filterRepsByAthlete, getRepKey } from '../../domain/reps';
import { selectAthletesById } from '../../redux/athleteSelectors';
import { selectSessionAthletes, selectSessionLog } from '../../redux/sessionSelectors';
import { updateSession } from '../../redux/sessionThunks';
import { CARD_GAP } from '../../theme/metrics';
import { AthleteTotals } from '../shared/AthleteTotals';
import { CategoryCards } from '../shared/CategoryCards';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { NoteCard } from '../shared/NoteCard';
import { RepRow } from '../shared/RepRow';
import { useRepPicker } from '../shared/usePickerSheet';
import { CheckInsCard } from './CheckInsCard';
import { NewBestsCard } from './NewBestsCard';
import { SetScoreCard } from './SetScoreCard';
import { SummaryAppBar } from './SummaryAppBar';

function SessionSummary({ log, navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { session } = log;
  const contentStyle = useContentStyle();
  const athletesById = useSelector(selectAthletesById);
  const sessionAthletes = useSelector((state) => selectSessionAthletes(state, session.id));
  const [openReps, repPickerSheet] = useRepPicker();
  // null shows all athletes.
  const [athleteId, setAthleteId] = useState(null);

  const athletes = sessionAthletes.filter(({ id }) => athleteId === null || id === athleteId);
  const reps = useMemo(
    () => (athleteId === null ? log.reps : filterRepsByAthlete(log.reps, athleteId)),
    [log.reps, athleteId],
  );
  const isCombined = athletes.length > 1;
  // Mixed and snap sessions can hold several categories.
  const showsCategories = !CATEGORIES.includes(session.type);

  const header = (
    <View style={styles.header}>
      {isCombined &&
        athletes.map((athlete) => (
          <AthleteTotals
            key={athlete.id}
            athlete={athlete}
            reps={filterRepsByAthlete(reps, athlete.id)}
            onPress={() => setAthleteId(athlete.id)}
          />
        ))}
      {!isCombined && reps.length === 0 && (
        <EmptyState
          icon="football"
          title={t('summary.emptyTitle')}
          message={t('summary.emptyMessage')}
        />
      )}
      <CategoryCards
        onPressReps={openReps}
        reps={reps}
        isCombined={isCombined}
        showsTitles={showsCategories}
      />
      {session.chartedSetId &&
        athletes.map((athlete) => (
          <SetScoreCard
            key={athlete.id}
            session={session}
            athlete={athlete}
            reps={filterRepsByAthlete(reps, athlete.id)}
            showsAthlete={isCombined}
          />
        ))}
      <NewBestsCard sessionId={session.id} athletes={athletes} />
      <CheckInsCard log={log} athletes={athletes} />
      <NoteCard
        title={t('summary.notes')}
        placeholder={t('summary.notesHint')}
        note={session.notes}
        onSave={(notes) => dispatch(updateSession(session.id, { notes }))}
      />
      {reps.length > 0 && <SectionTitle title={t('stats.reps')} />}
    </View>
  );

  function renderRep({ item: rep, index }) {
    const context = joinTexts([
      isCombined && athletesById.get(rep.athleteId).name,
      showsCategories && t(`categoryNames.${getRepCategory(rep)}`),
    ]);
    return (
      <ListCardItem isFirst={index === 0} isLast={index === reps.length - 1}>
        <RepRow
          rep={rep}
          context={context}
          onPress={() => navigation.navigate('RepDetail', { ...getRepKey(rep), athleteId })}
        />
      </ListCardItem>
    );
  }

  return (
    <Screen>
      <SummaryAppBar
        log={log}
        visibleReps={reps}
        athletes={sessionAthletes}
        athleteId={athleteId}
        onAthleteChange={setAthleteId}
      />
      <FlatList
        key={athleteId}
        data={reps}
        renderItem={renderRep}
        ListHeaderComponent={header}
        windowSize={3}
        contentContainerStyle={contentStyle}
      />
      {repPickerSheet}
    </Screen>
  );
}

export function SessionSummaryScreen({ navigation, route }) {
  const log = useSelector((state) => selectSessionLog(state, route.params.sessionId));

  return log ? <SessionSummary log={log} navigation={navigation} /> : <MissingRecordScreen />;
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP, paddingBottom: CARD_GAP },
});

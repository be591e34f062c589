import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import {
  AppBar,
  Avatar,
  Button,
  EmptyState,
  ListCardItem,
  ListRow,
  Screen,
  useContentStyle,
} from '../components';
import { selectArchivedAthletes } from '../redux/athleteSelectors';
import { updateAthlete } from '../redux/athleteThunks';
import { formatPositions } from './shared/athleteOptions';

export function ArchivedAthletesScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const athletes = useSelector(selectArchivedAthletes);
  const contentStyle = useContentStyle();

  function renderAthlete({ item: athlete, index }) {
    return (
      <ListCardItem isFirst={index === 0} isLast={index === athletes.length - 1}>
        <View style={styles.row}>
          <ListRow
            leading={<Avatar athlete={athlete} size={44} />}
            title={athlete.name}
            description={formatPositions(athlete, t)}
            trailingIcon={null}
            onPress={() => navigation.navigate('AthleteProfile', { athleteId: athlete.id })}
            style={styles.athlete}
          />
          <Button
            variant="text"
            isSmall
            label={t('athletes.unarchive')}
            onPress={() => dispatch(updateAthlete(athlete.id, { archived: false }))}
          />
        </View>
      </ListCardItem>
    );
  }

  return (
    <Screen>
      <AppBar
        title={t('athletes.archived')}
        subtitle={t('athletes.archivedHint')}
        backType="back"
      />
      <FlatList
        data={athletes}
        renderItem={renderAthlete}
        ListEmptyComponent={
          <EmptyState
            icon="archive-outline"
            title={t('athletes.archiveEmptyTitle')}
            message={t('athletes.archiveEmptyMessage')}
          />
        }
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  athlete: { flex: 1, paddingRight: 0 },
});

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  IconTile,
  joinTexts,
  ListRow,
  SessionTypeIcon,
  Text,
  useFormatter,
} from '../../components';
import { groupRepsByCategory } from '../../domain/categories';
import { getRepKind } from '../../repKinds';

// Reps of several athletes or categories cannot be averaged, so they are counted.
function getHeadline(reps, formatter) {
  const groups = groupRepsByCategory(reps);
  const hasOneAthlete = reps.every((rep) => rep.athleteId === reps[0].athleteId);
  if (groups.length === 1 && hasOneAthlete)
    return getRepKind(groups[0].kind).getHeadline(reps, formatter);
  return {
    value: String(reps.length),
    detail: formatter.t('counts.repsUnit', { count: reps.length }),
  };
}

export function navigateToSession(navigation, session) {
  if (session.status === 'active') navigation.navigate('LiveSession');
  else navigation.navigate('SessionSummary', { sessionId: session.id });
}

// reps are the session's reps that the headline describes.
export const SessionRow = memo(function SessionRow({ session, reps }) {
  const formatter = useFormatter();
  const { t, formatDay } = formatter;
  const navigation = useNavigation();
  const isActive = session.status === 'active';
  const athleteCount = session.athleteIds.length;

  const title = joinTexts([
    t(`sessionNames.${session.type}`),
    athleteCount > 1 && t('counts.athletes', { count: athleteCount }),
  ]);
  const description = joinTexts([formatDay(session.startedAt), session.location]);
  const { value, detail } = getHeadline(reps, formatter);

  return (
    <ListRow
      aria-label={joinTexts(
        [title, description, isActive ? t('common.inProgress') : `${value} ${detail}`],
        ', ',
      )}
      leading={
        <IconTile>
          <SessionTypeIcon type={session.type} />
        </IconTile>
      }
      title={title}
      description={description}
      descriptionLineCount={1}
      trailing={
        isActive ? (
          <Badge label={t('common.inProgress')} tone="made" />
        ) : (
          <View style={styles.headline}>
            <Text variant="titleSmall" isCompact>
              {value}
            </Text>
            <Text variant="caption" color="textSecondary" isCompact>
              {detail}
            </Text>
          </View>
        )
      }
      onPress={() => navigateToSession(navigation, session)}
    />
  );
});

const styles = StyleSheet.create({
  headline: { alignItems: 'flex-end' },
});

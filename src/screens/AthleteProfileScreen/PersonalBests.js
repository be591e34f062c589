import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import {
  EmptyState,
  IconTile,
  ListCard,
  ListRow,
  SectionTitle,
  SessionTypeIcon,
  useFormatter,
  ValueText,
} from '../../components';
import { getRepKey } from '../../domain/reps';
import { selectPersonalBests } from '../../redux/personalBestSelectors';

export function PersonalBests({ athleteId }) {
  const { t, formatDay, formatParts, formatValue } = useFormatter();
  const navigation = useNavigation();
  const bests = useSelector((state) => selectPersonalBests(state, athleteId));

  if (bests.length === 0)
    return (
      <EmptyState
        icon="trophy-outline"
        title={t('bests.emptyTitle')}
        message={t('bests.emptyMessage')}
      />
    );

  return (
    <>
      <SectionTitle title={t('bests.title')} />
      <ListCard>
        {bests.map(({ id, value, measure, rep }) => (
          <ListRow
            key={id}
            aria-label={`${t(`bests.names.${id}`)}: ${formatValue(value, measure)}`}
            leading={
              <IconTile>
                <SessionTypeIcon type={rep.kind} />
              </IconTile>
            }
            title={t(`bests.names.${id}`)}
            description={formatDay(rep.createdAt)}
            trailing={<ValueText variant="titleSmall" {...formatParts(value, measure)} />}
            trailingIcon={rep.videoId ? 'play-circle-outline' : 'chevron-right'}
            onPress={() => navigation.navigate('RepDetail', { ...getRepKey(rep), athleteId })}
          />
        ))}
      </ListCard>
    </>
  );
}

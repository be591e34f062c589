import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { EmptyState, ListCardItem, useContentStyle } from '../../components';
import { RepRow } from '../shared/RepRow';
import { useRepContext } from './useRepContext';

function ComparableRepRow({ rep, onPress }) {
  return <RepRow rep={rep} context={useRepContext(rep)} onPress={onPress} />;
}

export function ComparableRepList({ reps, onSelect }) {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();

  return (
    <FlatList
      data={reps}
      contentContainerStyle={contentStyle}
      renderItem={({ item: rep, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === reps.length - 1}>
          <ComparableRepRow rep={rep} onPress={() => onSelect(rep)} />
        </ListCardItem>
      )}
      ListEmptyComponent={
        <EmptyState
          icon="compare"
          title={t('videoComparison.emptyTitle')}
          message={t('videoComparison.emptyMessage')}
        />
      }
    />
  );
}

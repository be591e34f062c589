import { StyleSheet } from 'react-native';

import { Badge, Icon, joinTexts, ListRow, Text, useFormatter } from '../../components';
import { getRepKind } from '../../repKinds';

// context, such as the athlete's name or the date, goes before the rep's own details.
export function RepRow({ rep, context, onPress }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { title, detail, badge } = getRepKind(rep.kind).describeRep(rep, formatter);
  const description = joinTexts([context, detail]);
  const hasVideo = rep.videoId !== null;

  return (
    <ListRow
      aria-label={joinTexts(
        [
          t('common.repNumber', { seq: rep.seq }),
          title,
          description,
          badge?.label,
          hasVideo && t('common.hasVideo'),
        ],
        ', ',
      )}
      leading={
        <Text variant="titleSmall" color="textSecondary" isCompact style={styles.seq}>
          {rep.seq}
        </Text>
      }
      title={title}
      description={description}
      descriptionLineCount={2}
      trailing={
        <>
          {hasVideo && <Icon name="play-circle-outline" color="primary" />}
          {badge && <Badge {...badge} />}
        </>
      }
      trailingIcon="chevron-right"
      onPress={onPress}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: 8 },
  seq: { minWidth: 26 },
});

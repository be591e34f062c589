import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Chip, Icon, joinTexts, Text, Touchable, useFormatter } from '../../components';
import { getRepKey } from '../../domain/reps';
import { getRepKind } from '../../repKinds';
import { useRepContext } from './useRepContext';

// The rep's figures below its video, which open its marks. A chip over the video asks for a missing
// start mark.
export function RepCaption({ rep, clip }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { colors } = useTheme();
  const navigation = useNavigation();
  const repName = joinTexts([t('common.repNumber', { seq: rep.seq }), useRepContext(rep)]);
  const { title, detail, badge } = getRepKind(rep.kind).describeRep(rep, formatter);

  const openMarks = () => navigation.navigate('TimeFromVideo', getRepKey(rep));

  return (
    <>
      <Touchable
        accessibilityHint={t('videoComparison.editMarks')}
        onPress={openMarks}
        style={[styles.caption, { backgroundColor: colors.surface }]}
      >
        <View style={styles.nameRow}>
          <Text
            variant="secondaryStrong"
            color="textSecondary"
            numberOfLines={1}
            isCompact
            style={styles.name}
          >
            {repName}
          </Text>
          <Icon name="timer-edit-outline" size={18} color="primary" />
        </View>
        <View style={styles.figures}>
          <Text variant="titleSmall" numberOfLines={1} isCompact>
            {joinTexts([title, badge?.label])}
          </Text>
          <Text
            variant="secondary"
            color="textSecondary"
            numberOfLines={1}
            isCompact
            style={styles.detail}
          >
            {detail}
          </Text>
        </View>
      </Touchable>
      {clip.startTimeSec === null && (
        <Chip
          icon="flag-outline"
          label={t('videoComparison.markStart')}
          accessibilityHint={repName}
          onPress={openMarks}
          style={[styles.markChip, { borderColor: colors.accent }]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: 12, paddingVertical: 6 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  name: { flex: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  // Side by side, the detail always takes a line of its own, so that both videos have one height.
  detail: { flexGrow: 1, flexShrink: 1, flexBasis: 150, minHeight: 18 },
  markChip: { position: 'absolute', top: 8, right: 8 },
});

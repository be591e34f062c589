import { range } from 'd3-array';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components';
import { SET_KICK_COUNT } from '../../domain/chartedSets';

function getIconProps(rep) {
  if (!rep) return { name: 'circle-outline', color: 'textSecondary' };
  return rep.made ? { name: 'check-circle', color: 'made' } : { name: 'close-box', color: 'error' };
}

export function SetResultIcons({ reps, size }) {
  return (
    <View style={styles.row}>
      {range(SET_KICK_COUNT).map((kickIndex) => (
        <Icon key={kickIndex} size={size} {...getIconProps(reps[kickIndex])} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});

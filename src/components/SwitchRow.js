import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { ListRow } from './ListRow';

// The whole row is the control; the switch only shows its state.
export function SwitchRow({ value, onChange, ...listRowProps }) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch value={value} />
        </View>
      }
      {...listRowProps}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});

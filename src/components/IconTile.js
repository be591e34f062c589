import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Icon } from './Icon';

// Shows the named icon, or children for a drawing of the app's own.
export function IconTile({ icon, children }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.tile, { backgroundColor: colors.primaryContainer }]}>
      {children ?? <Icon name={icon} color="primary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: 12 },
});

import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { getInitials } from '../domain/athletes';
import { Text } from './Text';

export function Avatar({ athlete, size = 28 }) {
  const { colors } = useTheme();
  const circleStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: colors.avatarColors[athlete.colorIndex],
  };

  return (
    <View aria-hidden style={[styles.avatar, circleStyle]}>
      <Text
        variant="chartLabel"
        color="onAvatar"
        allowFontScaling={false}
        style={{ fontSize: size / 2, lineHeight: size * 0.62 }}
      >
        {athlete.jersey ?? getInitials(athlete.name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});

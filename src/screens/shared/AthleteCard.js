import { StyleSheet } from 'react-native';

import { Avatar, Card, ListRow } from '../../components';

// A card with the athlete as its pressable header.
export function AthleteCard({ athlete, description, badge, onPress, children }) {
  return (
    <Card style={styles.card}>
      <AthleteHeader
        athlete={athlete}
        description={description}
        trailing={badge}
        avatarSize={48}
        onPress={onPress}
      />
      {children}
    </Card>
  );
}

export function AthleteHeader({ athlete, avatarSize, ...listRowProps }) {
  return (
    <ListRow
      leading={<Avatar athlete={athlete} size={avatarSize} />}
      title={athlete.name}
      trailingIcon={listRowProps.onPress ? 'chevron-right' : null}
      hitSlop={12}
      style={styles.header}
      {...listRowProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  header: { minHeight: 32, paddingHorizontal: 0, paddingVertical: 0 },
});

import { StyleSheet, View } from 'react-native';

import { joinTexts } from './formatter';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// The left side shows icon (a name) or leading (an element). The right side shows value (a text),
// trailing (an element) and trailingIcon, which defaults to a chevron on a row that only navigates.
export function ListRow({
  title,
  description,
  descriptionLineCount,
  icon,
  leading,
  value,
  trailing,
  onPress,
  trailingIcon = onPress && !value && !trailing ? 'chevron-right' : null,
  style,
  ...touchableProps
}) {
  const content = (
    <>
      {icon ? <Icon name={icon} /> : leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {Boolean(description) && (
          <Text variant="secondary" color="textSecondary" numberOfLines={descriptionLineCount}>
            {description}
          </Text>
        )}
      </View>
      {Boolean(value) && (
        <Text variant="bodyStrong" color="primary" align="right" isCompact style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {trailingIcon && <Icon name={trailingIcon} size={22} />}
    </>
  );

  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;

  return (
    <Touchable
      aria-label={joinTexts([title, description, value], ', ')}
      onPress={onPress}
      style={[styles.row, style]}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  value: { maxWidth: '40%' },
});

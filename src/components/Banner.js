import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  error: { background: 'errorContainer', icon: 'alert-circle-outline', iconColor: 'error' },
  warning: { background: 'accentContainer', icon: 'alert-outline', iconColor: 'text' },
  info: { background: 'primaryContainer', icon: 'information-outline', iconColor: 'primary' },
  success: { background: 'madeContainer', icon: 'check-circle-outline', iconColor: 'made' },
};

// actions is [{ label, onPress }].
export function Banner({ message, tone = 'error', actions = [], onClose, style }) {
  const { t } = useTranslation();
  const { background, icon, iconColor } = TONES[tone];
  useAnnouncement(message);

  return (
    <Card background={background} style={[styles.banner, style]}>
      <View style={styles.messageRow}>
        <Icon name={icon} color={iconColor} size={22} />
        <Text role="alert" isCompact style={styles.message}>
          {message}
        </Text>
        {onClose && (
          <IconButton
            icon="close"
            label={t('common.close')}
            color="text"
            onPress={onClose}
            style={styles.closeButton}
          />
        )}
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Button key={label} variant="text" isSmall label={label} onPress={onPress} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { gap: 0, padding: 12 },
  messageRow: { flexDirection: 'row', gap: 10 },
  message: { flex: 1 },
  closeButton: { margin: -12, marginLeft: -8 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginBottom: -10,
  },
});

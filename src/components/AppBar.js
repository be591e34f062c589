import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING } from '../theme/metrics';
import { IconButton } from './IconButton';
import { Text } from './Text';

const BACK_ICONS = { back: 'arrow-left', close: 'close', minimize: 'chevron-down' };

export function AppBarAction(iconButtonProps) {
  return <IconButton color="onAppBar" {...iconButtonProps} />;
}

// backType is a key of BACK_ICONS; without it there is no back button. children go below the title.
export function AppBar({ title, subtitle, backType, onBack, actions, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View style={{ backgroundColor: colors.appBar, paddingTop: insets.top }}>
      <View style={[styles.row, !backType && styles.rowWithoutBack]}>
        {backType && (
          <AppBarAction
            icon={BACK_ICONS[backType]}
            label={t(`common.${backType}`)}
            onPress={onBack ?? (() => navigation.goBack())}
          />
        )}
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="title"
            color="onAppBar"
            numberOfLines={1}
            isCompact
            style={Boolean(subtitle) && styles.titleAboveSubtitle}
          >
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="secondary" color="onAppBarSecondary" numberOfLines={1} isCompact>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
  rowWithoutBack: { paddingLeft: SCREEN_PADDING },
  titles: { flex: 1, paddingRight: 4 },
  titleAboveSubtitle: { fontSize: 24, lineHeight: 28 },
});

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Icon, Text, Touchable } from '../components';
import { AthletesScreen } from '../screens/AthletesScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { ScreenStoreProvider } from './ScreenStoreProvider';

const Tab = createBottomTabNavigator();

const TAB_ICONS = {
  Home: 'home-variant',
  History: 'chart-timeline-variant',
  Athletes: 'account-group',
};

// VoiceOver has no trait for the role 'tab'.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

// The default tab bar has a fixed height, which clips its labels at large font scales.
function TabBar({ state, descriptors, navigation, insets }) {
  const { colors } = useTheme();
  const barStyle = {
    backgroundColor: colors.surface,
    borderTopColor: colors.surfaceVariant,
    paddingBottom: insets.bottom,
  };

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map(({ key, name }, routeIndex) => {
        const isSelected = routeIndex === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        const { title } = descriptors[key].options;
        return (
          <Touchable
            key={key}
            role={TAB_ROLE}
            aria-label={title}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View
              style={[
                styles.indicator,
                { backgroundColor: isSelected ? colors.primaryContainer : colors.surface },
              ]}
            >
              <Icon name={TAB_ICONS[name]} color={color} />
            </View>
            <Text variant="caption" color={color} isCompact>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabNavigator() {
  const { t } = useTranslation();

  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <ScreenStoreProvider>{children}</ScreenStoreProvider>}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={{ title: t('home.title') }} />
      <Tab.Screen
        name="History"
        component={HistoryScreen}
        options={{ title: t('history.title') }}
      />
      <Tab.Screen
        name="Athletes"
        component={AthletesScreen}
        options={{ title: t('athletes.title') }}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 8 },
  indicator: {
    width: 60,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
  },
});

import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { ModalHost } from '../components/ModalPortal';
import { DarkThemeProvider } from '../components/video/DarkThemeProvider';
import { selectIsOnboarded } from '../redux/athleteSelectors';
import { selectActiveSessionLog } from '../redux/sessionSelectors';
import { AboutScreen } from '../screens/AboutScreen';
import { ArchivedAthletesScreen } from '../screens/ArchivedAthletesScreen';
import { AthleteFormScreen } from '../screens/AthleteFormScreen';
import { AthleteProfileScreen } from '../screens/AthleteProfileScreen';
import { CameraScreen } from '../screens/CameraScreen';
import { CheckInScreen } from '../screens/CheckInScreen';
import { CompareScreen } from '../screens/CompareScreen';
import { LiveSessionScreen } from '../screens/LiveSessionScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { RepDetailScreen } from '../screens/RepDetailScreen';
import { RepEditScreen } from '../screens/RepEditScreen';
import { RestoreBackupScreen } from '../screens/RestoreBackupScreen';
import { SessionSummaryScreen } from '../screens/SessionSummaryScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { ShareCardScreen } from '../screens/ShareCardScreen';
import { TimeFromVideoScreen } from '../screens/TimeFromVideoScreen';
import { ScreenStoreProvider } from './ScreenStoreProvider';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

// The closing gesture of these screens is vertical and would take over drags on their content.
const MODAL_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false };

const RESUMED_SESSION_STATE = { index: 1, routes: [{ name: 'Tabs' }, { name: 'LiveSession' }] };

// Each screen hosts its own sheets and dialogs, so they can use its navigation and close with it.
function renderScreenLayout({ children }) {
  return (
    <ScreenStoreProvider>
      <ModalHost>{children}</ModalHost>
    </ScreenStoreProvider>
  );
}

function renderDarkLayout(layoutProps) {
  return <DarkThemeProvider>{renderScreenLayout(layoutProps)}</DarkThemeProvider>;
}

// Each tab has a ScreenStoreProvider of its own.
function renderTabsLayout({ children }) {
  return <ModalHost>{children}</ModalHost>;
}

export function RootNavigator() {
  const theme = useTheme();
  const isOnboarded = useSelector(selectIsOnboarded);
  const hasActiveSession = useSelector((state) => selectActiveSessionLog(state) !== null);

  return (
    <NavigationContainer
      theme={theme.navigation}
      initialState={hasActiveSession ? RESUMED_SESSION_STATE : undefined}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} layout={renderTabsLayout} />
            <Stack.Screen name="SessionSummary" component={SessionSummaryScreen} />
            <Stack.Screen name="RepDetail" component={RepDetailScreen} />
            <Stack.Screen name="AthleteProfile" component={AthleteProfileScreen} />
            <Stack.Screen name="ArchivedAthletes" component={ArchivedAthletesScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Group screenOptions={MODAL_OPTIONS}>
              <Stack.Screen name="LiveSession" component={LiveSessionScreen} />
              <Stack.Screen name="CheckIn" component={CheckInScreen} />
              <Stack.Screen name="RepEdit" component={RepEditScreen} />
              <Stack.Screen name="AthleteForm" component={AthleteFormScreen} />
              <Stack.Screen name="Paywall" component={PaywallScreen} />
              <Stack.Screen name="ShareCard" component={ShareCardScreen} />
              <Stack.Screen name="Camera" component={CameraScreen} layout={renderDarkLayout} />
              <Stack.Screen name="Compare" component={CompareScreen} layout={renderDarkLayout} />
              <Stack.Screen
                name="TimeFromVideo"
                component={TimeFromVideoScreen}
                layout={renderDarkLayout}
              />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        <Stack.Screen name="RestoreBackup" component={RestoreBackupScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

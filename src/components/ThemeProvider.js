import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { selectThemeSetting } from '../redux/settingsSlice';
import { darkTheme, lightTheme } from '../theme';

export function ThemeProvider({ children }) {
  const themeSetting = useSelector(selectThemeSetting);
  const systemScheme = useColorScheme();
  const colorScheme = themeSetting === 'system' ? systemScheme : themeSetting;

  return (
    <PaperProvider theme={colorScheme === 'dark' ? darkTheme : lightTheme}>
      {children}
    </PaperProvider>
  );
}

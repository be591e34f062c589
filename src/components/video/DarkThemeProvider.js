import { ThemeProvider } from 'react-native-paper';

import { darkTheme } from '../../theme';

// Screens that are mostly video are dark in both themes.
export function DarkThemeProvider({ children }) {
  return <ThemeProvider theme={darkTheme}>{children}</ThemeProvider>;
}

import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { darkColors } from './dark';
import { drawingColors } from './drawing';
import { lightColors } from './light';
import { fontFamilies } from './typography';

function mapPaperColors(colors, inverseColors) {
  const { surface } = colors;
  return {
    onPrimaryContainer: colors.primary,
    secondary: colors.primary,
    onSecondary: colors.onPrimary,
    secondaryContainer: colors.primaryContainer,
    onSecondaryContainer: colors.primary,
    tertiary: colors.accent,
    onTertiary: colors.onAccent,
    tertiaryContainer: colors.accentContainer,
    onTertiaryContainer: colors.text,
    onErrorContainer: colors.error,
    onBackground: colors.text,
    onSurface: colors.text,
    onSurfaceVariant: colors.textSecondary,
    surfaceDisabled: colors.surfaceVariant,
    onSurfaceDisabled: colors.textSecondary,
    outlineVariant: colors.surfaceVariant,
    inverseSurface: inverseColors.surfaceVariant,
    inverseOnSurface: inverseColors.text,
    inversePrimary: inverseColors.primary,
    backdrop: colors.scrim,
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  };
}

function createTheme({ colors, inverseColors, paperTheme, navigationTheme }) {
  return {
    ...paperTheme,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.medium, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...paperTheme.colors,
      ...mapPaperColors(colors, inverseColors),
      ...drawingColors,
      ...colors,
      avatarColors: lightColors.athleteSeries,
    },
    navigation: {
      ...navigationTheme,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.surfaceVariant,
        notification: colors.error,
      },
    },
  };
}

export const lightTheme = createTheme({
  colors: lightColors,
  inverseColors: darkColors,
  paperTheme: MD3LightTheme,
  navigationTheme: DefaultTheme,
});

export const darkTheme = createTheme({
  colors: darkColors,
  inverseColors: lightColors,
  paperTheme: MD3DarkTheme,
  navigationTheme: DarkTheme,
});

import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { darkTheme, lightTheme } from '.';

const MIN_TEXT_CONTRAST = 4.5;
const NEUTRAL_BACKGROUNDS = ['background', 'surface', 'surfaceVariant'];
const CONTAINERS = ['primaryContainer', 'accentContainer', 'madeContainer', 'errorContainer'];

const BACKGROUNDS_BY_TEXT_ROLE = {
  text: [...NEUTRAL_BACKGROUNDS, ...CONTAINERS],
  textSecondary: [...NEUTRAL_BACKGROUNDS, ...CONTAINERS],
  primary: [...NEUTRAL_BACKGROUNDS, ...CONTAINERS],
  made: ['surface', 'madeContainer'],
  error: ['background', 'surface', 'errorContainer'],
  accent: ['appBar', 'emphasisSurface'],
  onAppBar: ['appBar', 'appBarChip', 'emphasisSurface'],
  onAppBarSecondary: ['appBar', 'emphasisSurface'],
  onPrimary: ['primary'],
  onAccent: ['accent'],
  onMade: ['made'],
  onError: ['error'],
  onTurf: ['turf', 'turfStripe', 'endZone', 'missMarker'],
  inverseOnSurface: ['inverseSurface'],
};

// Relative luminance and contrast ratio as WCAG 2 defines them.
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme, MD3LightTheme],
  ['dark', darkTheme, MD3DarkTheme],
])('the %s theme', (_name, { colors }, paperTheme) => {
  const pairs = [
    ...Object.entries(BACKGROUNDS_BY_TEXT_ROLE).flatMap(([textRole, backgroundRoles]) =>
      backgroundRoles.map((role) => [`${textRole} on ${role}`, colors[textRole], colors[role]]),
    ),
    ...colors.heatLevels.map(({ text, fill }, index) => [`heat level ${index}`, text, fill]),
    ...colors.avatarColors.map((fill, index) => [`avatar ${index}`, colors.onAvatar, fill]),
  ];

  test.each(pairs)('has enough contrast for %s', (_description, textColor, backgroundColor) => {
    expect(computeContrast(textColor, backgroundColor)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('keeps no default colour of Paper but the black shadow', () => {
    const defaultRoles = Object.keys(paperTheme.colors).filter(
      (role) => colors[role] === paperTheme.colors[role],
    );

    expect(defaultRoles).toEqual(['shadow']);
  });
});

import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

export const fontAssets = {
  MaterialDesignIcons,
  Barlow_500Medium,
  Barlow_600SemiBold,
  Barlow_700Bold,
  BarlowCondensed_700Bold,
};

// Android selects a weight by font family, so no style sets fontWeight.
export const fontFamilies = {
  medium: 'Barlow_500Medium',
  semiBold: 'Barlow_600SemiBold',
  bold: 'Barlow_700Bold',
  condensed: 'BarlowCondensed_700Bold',
};

const condensed = { fontFamily: fontFamilies.condensed, fontVariant: ['tabular-nums'] };

export const textVariants = {
  stopwatch: { ...condensed, fontSize: 64, lineHeight: 68 },
  display: { ...condensed, fontSize: 44, lineHeight: 50 },
  statistic: { ...condensed, fontSize: 32, lineHeight: 36 },
  title: { ...condensed, fontSize: 28, lineHeight: 34 },
  titleSmall: { ...condensed, fontSize: 22, lineHeight: 26 },
  chartLabel: { ...condensed, fontSize: 13, lineHeight: 16 },
  heading: { fontFamily: fontFamilies.semiBold, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
  secondaryStrong: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 18 },
  secondary: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
};

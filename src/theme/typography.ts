import type { TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: fontFamilies.bold, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 19, lineHeight: 25 },
  subheading: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  article: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 26 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** A line height on an iOS text input shifts its text off the centre, so this has none. */
export const inputTypography = {
  fontFamily: fontFamilies.regular,
  fontSize: 16,
  outlineStyle: 'solid',
  outlineWidth: 0,
} satisfies TextStyle;

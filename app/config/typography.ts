import type { TextStyle } from 'react-native';

export const fonts = {
  title: 'Raleway-Bold',
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
};

export const MAX_FONT_SCALE = 2;

export const textVariants = {
  largeTitle: { fontFamily: fonts.title, fontSize: 28, lineHeight: 34, fontVariant: ['lining-nums'] },
  title: { fontFamily: fonts.title, fontSize: 20, lineHeight: 26, fontVariant: ['lining-nums'] },
  heading: { fontFamily: fonts.title, fontSize: 17, lineHeight: 22, fontVariant: ['lining-nums'] },
  largeFigure: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 42 },
  figure: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

const NARROW_CHARACTERS = /[\s.,:'’()/ijlIft]/g;
const WIDE_CHARACTERS = /[%A-HJ-Zmw—]/g;

/** Estimates the width of `text` from Roboto Bold's glyph widths, so that figures can be fitted before layout. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const narrowCount = text.match(NARROW_CHARACTERS)?.length ?? 0;
  const wideCount = text.match(WIDE_CHARACTERS)?.length ?? 0;
  const regularCount = text.length - narrowCount - wideCount;
  return Math.ceil((narrowCount * 0.3 + regularCount * 0.58 + wideCount * 0.78) * fontSize);
}

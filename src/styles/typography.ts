/** One family a weight, because Android ignores `fontWeight` in asset fonts. */
export const fontFamily = {
  regular: 'Commissioner-Regular',
  medium: 'Commissioner-Medium',
  semiBold: 'Commissioner-SemiBold',
  bold: 'Commissioner-Bold',
} as const;

export type FontWeight = keyof typeof fontFamily;

export const textVariants = {
  amountInput: { fontSize: 48, lineHeight: 56, fontFamily: fontFamily.bold },
  display: { fontSize: 40, lineHeight: 48, fontFamily: fontFamily.bold },
  largeTitle: { fontSize: 32, lineHeight: 38, fontFamily: fontFamily.bold },
  title: { fontSize: 28, lineHeight: 34, fontFamily: fontFamily.bold },
  heading: { fontSize: 20, lineHeight: 26, fontFamily: fontFamily.bold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fontFamily.regular },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontFamily: fontFamily.semiBold },
  label: { fontSize: 14, lineHeight: 20, fontFamily: fontFamily.medium },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: fontFamily.regular },
} as const;

export type TextVariant = keyof typeof textVariants;

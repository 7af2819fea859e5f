import { StyleSheet } from 'react-native';

/** Each weight is its own family, so no style may set `fontWeight`. */
export const fonts = {
  regular: 'PlusJakartaSans-Regular',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
};

/** Past this, the entry sheet and the chart no longer fit a small phone. */
export const MAX_TEXT_SCALE = 1.4;

export const textStyles = StyleSheet.create({
  entry: { fontFamily: fonts.bold, fontSize: 42, fontVariant: ['tabular-nums'] },
  title: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 34 },
  heading: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 25 },
  value: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, fontVariant: ['tabular-nums'] },
  strong: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 24 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
});

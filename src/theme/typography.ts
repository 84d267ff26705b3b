import type { TextStyle } from 'react-native';
import boldFont from '../../assets/fonts/PlusJakartaSans-Bold.ttf';
import extraBoldFont from '../../assets/fonts/PlusJakartaSans-ExtraBold.ttf';
import mediumFont from '../../assets/fonts/PlusJakartaSans-Medium.ttf';
import semiBoldFont from '../../assets/fonts/PlusJakartaSans-SemiBold.ttf';

export const fontFamilies = {
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
};

export const fontAssets = {
  [fontFamilies.medium]: mediumFont,
  [fontFamilies.semiBold]: semiBoldFont,
  [fontFamilies.bold]: boldFont,
  [fontFamilies.extraBold]: extraBoldFont,
};

export const textStyles = {
  screenTitle: { fontFamily: fontFamilies.extraBold, fontSize: 28, lineHeight: 35 },
  stepTitle: { fontFamily: fontFamilies.extraBold, fontSize: 24, lineHeight: 30 },
  price: { fontFamily: fontFamilies.extraBold, fontSize: 24, lineHeight: 30 },
  section: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24 },
  itemTitle: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 21 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

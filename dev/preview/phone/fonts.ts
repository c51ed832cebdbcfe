import iconFontUrl from '@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf';
import boldUrl from '../../../assets/fonts/Commissioner-Bold.ttf';
import mediumUrl from '../../../assets/fonts/Commissioner-Medium.ttf';
import regularUrl from '../../../assets/fonts/Commissioner-Regular.ttf';
import semiBoldUrl from '../../../assets/fonts/Commissioner-SemiBold.ttf';
import { fontFamily } from '../../../src/styles/typography';

export const ICON_FONT_FAMILY = 'FontAwesome6Free-Solid';

const FONT_URLS = {
  [fontFamily.regular]: regularUrl,
  [fontFamily.medium]: mediumUrl,
  [fontFamily.semiBold]: semiBoldUrl,
  [fontFamily.bold]: boldUrl,
  [ICON_FONT_FAMILY]: iconFontUrl,
};

/** Loads the fonts that the native projects bundle. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(FONT_URLS).map(async ([family, url]) => {
      // The full weight range keeps the browser from synthesising bold.
      const font = new FontFace(family, `url(${url})`, { weight: '1 1000' });
      document.fonts.add(await font.load());
    }),
  );
}

import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansBengali_600SemiBold } from '@expo-google-fonts/noto-sans-bengali/600SemiBold';
import { Asset } from 'expo-asset';

const FONT_MODULES = { 400: NotoSansBengali_400Regular, 600: NotoSansBengali_600SemiBold };

/**
 * Returns the app's typeface as `{ weight, base64 }` entries, read with `readBase64(uri)`. A font
 * that cannot be read is left out, and the document then uses the phone's own Bangla typeface.
 */
export async function loadPrintFonts(readBase64) {
  const results = await Promise.allSettled(
    Object.entries(FONT_MODULES).map(async ([weight, fontModule]) => {
      const [asset] = await Asset.loadAsync(fontModule);
      return { weight, base64: await readBase64(asset.localUri) };
    }),
  );
  return results.filter(({ status }) => status === 'fulfilled').map(({ value }) => value);
}

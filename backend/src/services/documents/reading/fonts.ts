import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);

/** Documents are drawn with these and never with the machine's fonts, so every server makes the same pages. */
export const fontFiles = {
  regular: resolve('@expo-google-fonts/noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf'),
  bold: resolve('@expo-google-fonts/noto-sans-kr/700Bold/NotoSansKR_700Bold.ttf'),
};

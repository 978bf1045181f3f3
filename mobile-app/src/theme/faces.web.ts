import { Asset } from 'expo-asset';

const fontFamily = 'Pretendard, system-ui, "Apple SD Gothic Neo", "Malgun Gothic", sans-serif';

export const faces = {
  regular: { fontFamily, fontWeight: '400' },
  semibold: { fontFamily, fontWeight: '600' },
  bold: { fontFamily, fontWeight: '700' },
} as const;

// Bold stands in for semibold, which saves a first visit 270 kB.
const files = {
  '400': require('../assets/fonts/Pretendard-Regular.subset.woff2'),
  '600 700': require('../assets/fonts/Pretendard-Bold.subset.woff2'),
};

/** Waits for no download: text shows in the system font until Pretendard arrives. */
export async function loadFaces(): Promise<void> {
  for (const [weight, file] of Object.entries(files)) {
    const source = `url("${Asset.fromModule(file).uri}")`;
    document.fonts.add(new FontFace('Pretendard', source, { weight, display: 'swap' }));
  }
}

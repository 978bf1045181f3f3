import Feather from '@expo/vector-icons/Feather';
import { Asset } from 'expo-asset';

const fontFamily = 'Pretendard, system-ui, "Apple SD Gothic Neo", "Malgun Gothic", sans-serif';

export const faces = {
  regular: { fontFamily, fontWeight: '400' },
  semibold: { fontFamily, fontWeight: '600' },
  bold: { fontFamily, fontWeight: '700' },
} as const;

function addFace(family: string, file: string | number, descriptors: FontFaceDescriptors): void {
  const face = new FontFace(family, `url("${Asset.fromModule(file).uri}")`, descriptors);
  document.fonts.add(face);
  // A font that is there before the first text saves laying that text out twice. Without it, the system's is used.
  face.load().catch(() => {});
}

/** Waits for no download: text shows in the system font until Pretendard arrives. */
export async function loadFaces(): Promise<void> {
  addFace('Pretendard', require('../assets/fonts/Pretendard-Regular.subset.woff2'), {
    weight: '400',
    display: 'swap',
  });
  // Bold stands in for semibold, which saves a first visit 270 kB.
  addFace('Pretendard', require('../assets/fonts/Pretendard-Bold.subset.woff2'), {
    weight: '600 700',
    display: 'swap',
  });
  addFace(Feather.getFontFamily(), Feather.font[Feather.getFontFamily()], { display: 'block' });
}

import Feather from '@expo/vector-icons/Feather';
import { Asset } from 'expo-asset';

const fontFamily = 'Pretendard, system-ui, "Apple SD Gothic Neo", "Malgun Gothic", sans-serif';

export const faces = {
  regular: { fontFamily, fontWeight: '400' },
  semibold: { fontFamily, fontWeight: '600' },
  bold: { fontFamily, fontWeight: '700' },
} as const;

function addFace(family: string, file: string | number, descriptors: FontFaceDescriptors): void {
  document.fonts.add(new FontFace(family, `url("${Asset.fromModule(file).uri}")`, descriptors));
}

export async function loadFaces(): Promise<void> {
  addFace(Feather.getFontFamily(), Feather.font[Feather.getFontFamily()], { display: 'block' });
}

let hasTextFaces = false;

/** Pretendard is as large as the app's own script, so signing in does without it, in the system's font. */
export function loadTextFaces(): void {
  if (hasTextFaces) return;
  hasTextFaces = true;
  addFace('Pretendard', require('../assets/fonts/Pretendard-Regular.subset.woff2'), {
    weight: '400',
    display: 'swap',
  });
  // Bold stands in for semibold, which saves a first visit 270 kB.
  addFace('Pretendard', require('../assets/fonts/Pretendard-Bold.subset.woff2'), {
    weight: '600 700',
    display: 'swap',
  });
}

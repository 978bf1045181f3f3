import Feather from '@expo/vector-icons/Feather';
import * as Font from 'expo-font';

/** Each weight is a family of its own, which is the only form that Expo Go can load. */
export const faces = {
  regular: { fontFamily: 'Pretendard-Regular' },
  semibold: { fontFamily: 'Pretendard-SemiBold' },
  bold: { fontFamily: 'Pretendard-Bold' },
} as const;

export function loadFaces(): Promise<void> {
  return Font.loadAsync({
    ...Feather.font,
    [faces.regular.fontFamily]: require('../assets/fonts/Pretendard-Regular.otf'),
    [faces.semibold.fontFamily]: require('../assets/fonts/Pretendard-SemiBold.otf'),
    [faces.bold.fontFamily]: require('../assets/fonts/Pretendard-Bold.otf'),
  });
}

/** On a phone, `loadFaces` has loaded them from the app's own files. */
export function loadTextFaces(): void {}

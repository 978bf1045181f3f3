import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LazyViewer } from '@/features/viewer/LazyViewer';
import { colors } from '@/theme';

export default function ViewerRoute(): ReactElement {
  return (
    <View style={{ flex: 1, backgroundColor: colors.backdrop }}>
      <LazyViewer />
    </View>
  );
}

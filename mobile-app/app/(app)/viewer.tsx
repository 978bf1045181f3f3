import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AfterPaint } from '@/components';
import { LazyViewer } from '@/features/navigation/LazyViewer';
import { colors } from '@/theme';

export default function ViewerRoute(): ReactElement {
  return (
    <View style={{ flex: 1, backgroundColor: colors.backdrop }}>
      <AfterPaint>
        <LazyViewer />
      </AfterPaint>
    </View>
  );
}

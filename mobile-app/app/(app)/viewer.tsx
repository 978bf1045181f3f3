import type { ReactElement } from 'react';
import { View } from 'react-native';
import { screens } from '@/providers/screens';
import { colors } from '@/theme';

export default function ViewerRoute(): ReactElement {
  return (
    <View style={{ flex: 1, backgroundColor: colors.backdrop }}>
      <screens.ViewerScreen />
    </View>
  );
}

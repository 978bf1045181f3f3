import type { ReactElement } from 'react';
import { BottomBarClearance } from '@/components';
import { BOTTOM_BAR_CLEARANCE, BottomBar } from '@/features/navigation/BottomBar';
import { BottomTabs } from '@/features/navigation/navigators';

export default function TabsLayout(): ReactElement {
  return (
    <BottomBarClearance value={BOTTOM_BAR_CLEARANCE}>
      <BottomTabs bar={(props) => <BottomBar {...props} />} />
    </BottomBarClearance>
  );
}

import type { ReactElement } from 'react';
import { Text } from '@/components';

export function SelectableText({ text }: { text: string }): ReactElement {
  return (
    <Text variant="post" selectable>
      {text}
    </Text>
  );
}

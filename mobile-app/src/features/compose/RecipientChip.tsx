import type { ReactElement } from 'react';
import { Chip } from '@/components';

interface RecipientChipProps {
  label: string;
  /** The children or classes that it adds to `chosen`, or takes out. */
  ids: string[];
  chosen: string[];
  onChange: (chosen: string[]) => void;
  disabled: boolean;
}

/** It has an icon in both states, so that ticking one does not move the next from under the finger. */
export function RecipientChip({ ids, chosen, onChange, ...chip }: RecipientChipProps): ReactElement {
  const selected = ids.every((id) => chosen.includes(id));
  const others = chosen.filter((id) => !ids.includes(id));
  return (
    <Chip
      {...chip}
      icon={selected ? 'check' : 'plus'}
      selected={selected}
      onPress={() => onChange(selected ? others : [...others, ...ids])}
    />
  );
}

import type { Child } from '@school-family/contract';
import type { ReactElement } from 'react';
import { Choice, FieldError, Stack } from '@/components';
import { t } from '@/i18n';

/** An only child needs no choosing. Among several, none is presumed. */
export function chosenChildId(children: Child[], picked: string | undefined): string | undefined {
  return (children.length === 1 ? children[0] : children.find(({ id }) => id === picked))?.id;
}

interface ChildChoiceProps {
  label: string;
  options: Child[];
  value: string | undefined;
  onChange: (childId: string) => unknown;
  missing: boolean;
  disabled?: boolean;
}

export function ChildChoice({ options, missing, ...choice }: ChildChoiceProps): ReactElement {
  return (
    <Stack gap="xs">
      <Choice {...choice} options={options.map(({ id, name }) => ({ value: id, label: name }))} />
      <FieldError message={missing ? t('requests.problems.choose_one_child') : null} />
    </Stack>
  );
}

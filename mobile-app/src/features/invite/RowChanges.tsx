import { formatPhone, type ComparedChild } from '@school-family/contract';
import type { ReactElement } from 'react';
import { Card, Checkbox, Chip, Row, Stack, Text } from '@/components';
import { t } from '@/i18n';
import { changeNumber, toggled, type ChangeRow } from './draft/draft';
import { canBeInvited, isUnanswered, mustBeConfirmed, willBeInvited, type ReviewedRow } from './draft/review';

interface RowChangesProps {
  row: ReviewedRow;
  onChange: ChangeRow;
}

function Candidate({ row, onChange, child }: RowChangesProps & { child: ComparedChild }): ReactElement {
  const old = child.dropped.map(({ phone }) => phone);
  const isChosen = row.childId === child.id;
  const replaces = isChosen && old.length > 0 && old.every((phone) => row.drop?.includes(phone));
  const choose = (drop: string[]): void => onChange((before) => ({ ...before, childId: child.id, drop }));
  return (
    <Stack gap="xs">
      <Text variant="bodyStrong">
        {t(child.onRoster ? 'roster.namesake.question' : 'invite.changes.returning', { name: child.name })}
      </Text>
      {child.numbers.length > 0 && (
        <Text variant="hint" color="secondary">
          {t('invite.changes.listedWith', {
            numbers: child.numbers.map(({ phone }) => formatPhone(phone)).join(', '),
          })}
        </Text>
      )}
      <Row wrap>
        <Chip
          role="radio"
          label={t('roster.namesake.same')}
          selected={isChosen && !replaces}
          onPress={() => choose([])}
        />
        {old.length > 0 && (
          <Chip
            role="radio"
            label={t('invite.changes.newNumber')}
            selected={replaces}
            onPress={() => choose(old)}
          />
        )}
        {child === row.candidates.at(-1) && (
          <Chip
            role="radio"
            label={t('roster.namesake.another')}
            selected={row.childId === null}
            onPress={() => onChange((before) => ({ ...before, childId: null }))}
          />
        )}
      </Row>
    </Stack>
  );
}

/** What a row would do to the roster, each change with a tick. Where its child is in doubt, it asks that first. */
export function RowChanges({ row, onChange }: RowChangesProps): ReactElement {
  const { child, candidates } = row;
  const choices = (isUnanswered(row) ? [] : row.numbers).filter(
    (number) => canBeInvited(number) && (row.kind || mustBeConfirmed(number)),
  );
  return (
    <>
      {candidates.length > 0 && (
        <Card
          tone={isUnanswered(row) ? 'warning' : 'neutral'}
          role="radiogroup"
          aria-label={t('invite.changes.which')}
        >
          {candidates.map((candidate) => (
            <Candidate key={candidate.id} row={row} onChange={onChange} child={candidate} />
          ))}
        </Card>
      )}
      {child?.renames && (
        <Checkbox
          label={t('invite.changes.rename', { from: child.name, to: row.childName.trim() })}
          checked={!row.keepName}
          onChange={(on) => onChange((before) => ({ ...before, keepName: !on }))}
        />
      )}
      {choices.map((number) => (
        <Checkbox
          key={number.key}
          label={t(mustBeConfirmed(number) ? 'invite.changes.inviteAgain' : 'invite.changes.invite', {
            number: number.text,
          })}
          checked={willBeInvited(number)}
          onChange={(override) => onChange((before) => changeNumber(before, number.key, { override }))}
        />
      ))}
      {child?.dropped.map(({ phone, joined }) => (
        <Checkbox
          key={phone}
          label={t('invite.changes.drop', { number: formatPhone(phone) })}
          hint={t(joined ? 'invite.changes.dropJoined' : 'invite.changes.dropInvited')}
          checked={row.drop?.includes(phone) ?? false}
          onChange={(on) => onChange((before) => ({ ...before, drop: toggled(before.drop, phone, on) }))}
        />
      ))}
    </>
  );
}

import { api, formatPhone, sameName, type Family } from '@school-family/contract';
import type { ReactElement } from 'react';
import { ErrorCard, ListRow, Text } from '@/components';
import { t } from '@/i18n';
import { call } from '@/lib/api';
import { inviteRow } from '../inviteRow';
import { OneFieldForm } from '../OneFieldForm';
import { familyLabel, filters, shownPhone } from '../states';
import { useAction } from '../useAction';
import type { PanelProps } from './panel';

type Props = PanelProps & { family: Family };

/** The other entries, those with a like name first. */
function mergeCandidates({ roster, family }: Props): Family[] {
  const isAlike = ({ listedName, name }: Family): number =>
    Number(sameName(listedName ?? name ?? '', family.listedName ?? family.name ?? ''));
  return roster.families
    .filter((other) => other.id !== family.id && other.onRoster)
    .sort((a, b) => isAlike(b) - isAlike(a));
}

export function FamilyPanel(props: Props): ReactElement {
  const { family, schoolClass, open, close } = props;
  const { run, retry, busy, error } = useAction(close);
  const familyId = family.id;
  const pending = family.invitations.filter(({ state }) => state === 'pending');
  const phones = [...family.members, ...pending].flatMap(({ phone }) => phone ?? []);

  const remove = (): Promise<void> =>
    run({
      question: {
        title: t('roster.family.removeTitle', { name: familyLabel(family) }),
        message: t('roster.family.removeMessage'),
        confirmLabel: t('roster.member.confirm'),
        destructive: true,
      },
      send: () => call(api.removeChild, { params: { id: schoolClass.id, childId: familyId } }),
      done: t('roster.member.removed'),
    });

  return (
    <>
      <ErrorCard error={error} onRetry={retry} />
      {!schoolClass.archived && (
        <>
          {family.onRoster && (
            <ListRow
              icon="edit-2"
              title={t(family.name ? 'roster.children.rename' : 'roster.invitation.addName')}
              onPress={() => open({ view: 'renameChild', familyId })}
            />
          )}
          <ListRow
            icon="user-plus"
            title={t('roster.family.addGuardian')}
            onPress={() => open({ view: 'addGuardian', familyId })}
          />
          {phones.length > 0 && !!family.name && (
            <ListRow
              icon="users"
              title={t('roster.family.addSibling')}
              onPress={() => open({ view: 'addSibling', phones })}
            />
          )}
          {props.roster.families.length > 1 && (
            <ListRow
              icon="git-merge"
              title={t('roster.family.merge')}
              subtitle={t('roster.family.mergeHint')}
              onPress={() => open({ view: 'merge', familyId })}
            />
          )}
        </>
      )}
      {!filters.revoked(family) && (
        <ListRow
          icon="user-x"
          tone="danger"
          title={t('roster.family.remove')}
          subtitle={t('roster.family.removeHint')}
          disabled={busy}
          onPress={remove}
        />
      )}
    </>
  );
}

export function RenameChildPanel({ family, close }: Props): ReactElement {
  const params = { id: family.classId, childId: family.id };
  return (
    <OneFieldForm
      kind="name"
      hint={t('roster.family.renameHint')}
      initial={family.listedName ?? family.name}
      submitLabel={t('common.save')}
      onDone={close}
      actionFor={(name) => ({
        send: () => call(api.renameListedChild, { params, body: { name } }),
        done: t('common.saved'),
      })}
    />
  );
}

export function AddGuardianPanel({ family, schoolClass, close }: Props): ReactElement {
  return (
    <OneFieldForm
      kind="phone"
      hint={t(family.name ? 'roster.family.addGuardianHint' : 'roster.invitation.checksNothing')}
      submitLabel={t('roster.family.send')}
      onDone={close}
      actionFor={(phone) => ({
        send: () => inviteRow(schoolClass.id, { familyId: family.id, phones: [phone] }),
        done: t('roster.invitation.sent'),
        texts: true,
      })}
    />
  );
}

export function AddSiblingPanel({
  phones,
  schoolClass,
  close,
}: PanelProps & { phones: string[] }): ReactElement {
  return (
    <OneFieldForm
      kind="name"
      hint={t('roster.family.addSiblingHint', { phones: phones.map(formatPhone).join(', ') })}
      submitLabel={t('roster.family.send')}
      onDone={close}
      actionFor={(childName) => ({
        send: () => inviteRow(schoolClass.id, { childName, phones }),
        done: t('roster.invitation.sent'),
        texts: true,
      })}
    />
  );
}

function guardiansOf(...families: Family[]): string {
  const people = families.flatMap(({ members, invitations }) => [
    ...members.map(({ displayName, phone }) => `${displayName} (${shownPhone(phone)})`),
    ...invitations.filter(({ state }) => state === 'pending').map(({ phone }) => shownPhone(phone)),
  ]);
  return [...new Set(people)].join(', ');
}

export function MergePanel(props: Props): ReactElement {
  const { family, schoolClass, close } = props;
  const { run, retry, busy, error } = useAction(close);
  const { name } = family;
  const params = { id: schoolClass.id, childId: family.id };

  const merge = (duplicate: Family): Promise<void> =>
    run({
      question: {
        title: t('roster.family.mergeTitle', { name, duplicate: duplicate.name }),
        message: t('roster.family.mergeMessage', { guardians: guardiansOf(family, duplicate) }),
        confirmLabel: t('roster.family.mergeConfirm'),
        destructive: true,
      },
      send: () => call(api.mergeChildren, { params, body: { duplicateId: duplicate.id } }),
      done: t('roster.family.merged'),
    });

  return (
    <>
      <Text color="secondary">{t('roster.family.mergePick', { name })}</Text>
      <ErrorCard error={error} onRetry={retry} />
      {mergeCandidates(props).map((other) => (
        <ListRow
          key={other.id}
          title={familyLabel(other)}
          subtitle={guardiansOf(other)}
          disabled={busy}
          onPress={() => merge(other)}
        />
      ))}
    </>
  );
}

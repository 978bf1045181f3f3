import { api, type Family, type Invitation } from '@school-family/contract';
import type { ReactElement } from 'react';
import { Badge, Button, ErrorCard, ListRow, Stack, Text } from '@/components';
import { t } from '@/i18n';
import { call } from '@/lib/api';
import { useMe } from '@/lib/session';
import type { Panel } from './panels/panel';
import { badgeFor, shownPhone, shownState, textNoteOf, troublesOf } from './states';
import { useAction } from './useAction';

interface PeopleProps {
  people: Pick<Family, 'members' | 'invitations'>;
  familyId?: string;
  open: (panel: Panel) => void;
}

function AcceptAnswer({
  invitation: { id, classId, state, firstMiss },
}: {
  invitation: Invitation;
}): ReactElement | null {
  const { run, retry, busy, error } = useAction();
  if (state !== 'pending' || !firstMiss) return null;
  const request = { params: { id: classId, invitationId: id }, body: { answer: firstMiss } };
  return (
    <>
      <ErrorCard error={error} onRetry={retry} />
      <Button
        compact
        variant="secondary"
        icon="user-check"
        accessibilityLabel={t('roster.invitation.accept', { name: firstMiss })}
        busy={busy}
        onPress={() =>
          run({ send: () => call(api.acceptMissedAnswer, request), done: t('roster.invitation.accepted') })
        }
      />
    </>
  );
}

/** One line for each number of a family, or of the class's teachers. */
export function People({ people, familyId, open }: PeopleProps): ReactElement {
  const me = useMe();
  return (
    <Stack gap="xs">
      {people.members.map(({ id, userId, displayName, phone }) => (
        <ListRow
          key={id}
          title={shownPhone(phone)}
          subtitle={userId === me.id ? t('roster.you', { name: displayName }) : displayName}
          trailing={userId !== me.id && <Badge {...badgeFor('joined')} />}
          onPress={userId === me.id ? undefined : () => open({ view: 'member', membershipId: id, familyId })}
        />
      ))}
      {people.invitations.map((invitation) => (
        <Stack key={invitation.id} gap="xxs">
          <ListRow
            title={shownPhone(invitation.phone)}
            subtitle={[invitation.role === 'teacher' && invitation.childName, textNoteOf(invitation)]
              .filter(Boolean)
              .join(' · ')}
            trailing={<Badge {...badgeFor(shownState(invitation))} />}
            onPress={() => open({ view: 'invitation', invitationId: invitation.id })}
          />
          {troublesOf(invitation).map((note) => (
            <Text key={note} variant="label" tone="danger">
              {note}
            </Text>
          ))}
          <AcceptAnswer invitation={invitation} />
        </Stack>
      ))}
    </Stack>
  );
}

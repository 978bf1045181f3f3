import type { Family } from '@school-family/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ListRow, Stack, Text } from '@/components';
import { useMe } from '@/lib/session';
import type { Panel } from './panels/panel';
import { badgeFor, shownPhone, shownState, troublesOf } from './standing';

interface PeopleProps {
  people: Pick<Family, 'members' | 'invitations'>;
  familyId?: string;
  open: (panel: Panel) => void;
}

/** One line for each number of a family, or of the class's teachers. */
export function People({ people, familyId, open }: PeopleProps): ReactElement {
  const { t } = useTranslation();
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
            subtitle={invitation.role === 'teacher' ? invitation.childName : null}
            trailing={<Badge {...badgeFor(shownState(invitation))} />}
            onPress={() => open({ view: 'invitation', invitationId: invitation.id })}
          />
          {troublesOf(invitation).map((note) => (
            <Text key={note} variant="label" tone="danger">
              {note}
            </Text>
          ))}
        </Stack>
      ))}
    </Stack>
  );
}

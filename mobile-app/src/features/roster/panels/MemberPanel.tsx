import { api, type Family, type Membership } from '@school-family/contract';
import type { ReactElement } from 'react';
import { Divider, ErrorCard, ListRow, Text } from '@/components';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { call } from '@/lib/api';
import { shownPhone } from '../states';
import { useAction } from '../useAction';
import type { PanelProps } from './panel';

type Props = PanelProps & { member: Membership; family?: Family };

export function MemberPanel({ member, family, roster, schoolClass, open, close }: Props): ReactElement {
  const { run, retry, busy, error } = useAction(close);
  const { id: membershipId, classId: id, userId, phone } = member;
  const child = family?.name;
  const children = roster.families.filter(({ members }) =>
    members.some((other) => other.id === membershipId),
  );

  const remove = (message: string, send: () => Promise<void>): Promise<void> =>
    run({
      question: {
        title: t('roster.member.removeTitle', { name: member.displayName || shownPhone(phone) }),
        message,
        confirmLabel: t('roster.member.confirm'),
        destructive: true,
      },
      send,
      done: t('roster.member.removed'),
    });

  return (
    <>
      <Text color="secondary" selectable>
        {shownPhone(phone)} · {t('roster.member.since', { date: formatDate(member.joinedAt) })}
      </Text>
      <ErrorCard error={error} onRetry={retry} />
      <Divider />
      {family && !!phone && !schoolClass.archived && (
        <ListRow
          icon="users"
          title={t('roster.family.addSibling')}
          onPress={() => open({ view: 'addSibling', phones: [phone] })}
        />
      )}
      {family && children.length > 1 && (
        <ListRow
          icon="user-minus"
          tone="danger"
          title={t('roster.member.unlink', { child })}
          disabled={busy}
          onPress={() =>
            remove(t('roster.member.unlinkMessage', { child }), () =>
              call(api.removeGuardian, { params: { id, childId: family.id, userId } }),
            )
          }
        />
      )}
      <ListRow
        icon="user-x"
        tone="danger"
        title={t('roster.member.remove')}
        disabled={busy}
        onPress={() =>
          remove(t('roster.member.removeMessage'), () =>
            call(api.removeMembership, { params: { id, membershipId } }),
          )
        }
      />
    </>
  );
}

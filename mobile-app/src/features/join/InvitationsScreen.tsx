import { formatPhone } from '@school-family/contract';
import { useState, type ReactElement } from 'react';
import { Empty, QueryState, Screen } from '@/components';
import { t } from '@/i18n';
import { usePullToRefresh } from '@/lib/usePullToRefresh';
import { useMe } from '@/lib/session';
import { BlockedTeachers } from './BlockedTeachers';
import { DeclineSheet } from './DeclineSheet';
import { JoinSheet } from './JoinSheet';
import { OfferCard } from './OfferCard';
import { offersIn, type Offer } from './offers';
import { usePendingInvitations } from './queries';

export function InvitationsScreen(): ReactElement {
  const phone = formatPhone(useMe().phone);
  const query = usePendingInvitations();
  const [joining, setJoining] = useState<Offer>();
  const [declining, setDeclining] = useState<Offer>();
  // A lone invitation opens at once. One that arrives later does not take over the screen.
  const [hasArrived, setArrived] = useState(false);
  if (!hasArrived && query.data && !query.isFetching) {
    const [offer, another] = offersIn(query.data);
    setArrived(true);
    if (!another) setJoining(offer);
  }
  return (
    <Screen title={t('roster.join.title')} {...usePullToRefresh(query.refetch)}>
      <QueryState query={query}>
        {(invitations) =>
          invitations.length === 0 ? (
            <Empty icon="mail" title={t('roster.join.empty')} hint={t('roster.join.emptyHint', { phone })} />
          ) : (
            offersIn(invitations).map((offer) => (
              <OfferCard
                key={offer[0].classId}
                offer={offer}
                onJoin={() => setJoining(offer)}
                onDecline={() => setDeclining(offer)}
              />
            ))
          )
        }
      </QueryState>
      <BlockedTeachers />
      {joining && <JoinSheet offer={joining} onClose={() => setJoining(undefined)} />}
      {declining && <DeclineSheet offer={declining} onClose={() => setDeclining(undefined)} />}
    </Screen>
  );
}

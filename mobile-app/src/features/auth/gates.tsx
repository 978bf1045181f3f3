import { Redirect, useGlobalSearchParams, usePathname, type Href } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { screenOfLaunchLink } from '@/lib/links';
import { useSignedInUser } from '@/lib/session';
import { safeDestination, withDestination } from './destination';

/** The address changes while the redirect runs, so only the first target counts. */
export function Leave({ to }: { to: Href }): ReactElement {
  const [href] = useState(to);
  return <Redirect href={href} />;
}

export function SignedOutOnly({ children }: { children: ReactNode }): ReactNode {
  const user = useSignedInUser();
  const next = safeDestination(useGlobalSearchParams().next);
  if (!user) return children;
  // Nobody should have to make a profile in order to delete their account.
  const ready = !!user.displayName || next === '/delete-account';
  return <Leave to={ready ? (next ?? '/') : withDestination('/profile-setup', next)} />;
}

function SendToSignIn({
  at,
  remember,
}: {
  at: '/welcome' | '/profile-setup';
  remember: boolean;
}): ReactElement {
  const pathname = usePathname();
  const wanted = pathname === '/' ? screenOfLaunchLink() : pathname;
  const next = remember ? wanted : undefined;
  // An invitation's text has already said what Welcome would.
  return <Leave to={withDestination(at === '/welcome' && next === '/invitations' ? '/sign-in' : at, next)} />;
}

export function SignedInOnly({ children }: { children: (userId: string) => ReactNode }): ReactNode {
  const user = useSignedInUser();
  // After a sign-out, the next person must not land on this one's screen.
  const [cameByLink] = useState(!user?.displayName);
  if (user?.displayName) return children(user.id);
  return <SendToSignIn at={user ? '/profile-setup' : '/welcome'} remember={cameByLink} />;
}

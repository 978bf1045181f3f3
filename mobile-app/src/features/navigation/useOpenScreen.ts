import type { PostKind } from '@school-family/contract';
import { useNavigationContainerRef } from 'expo-router';

interface Id {
  id: string;
}

/** The screens that a tap opens, each named by its file's path in its stack's folder, with its parameters. */
interface Screens {
  'change-number': [];
  children: [];
  'classes/[id]/(home)': [Id];
  'classes/[id]/compose': [Id & { kind?: PostKind }];
  'classes/[id]/invite': [Id & { role?: 'teacher' }];
  'classes/[id]/request-new': [Id];
  'classes/[id]/requests': [Id];
  'classes/[id]/roster': [Id];
  'classes/new': [];
  'delete-account': [];
  invitations: [];
  'learning/[id]': [Id];
  'posts/[id]/edit': [Id];
  'posts/[id]/index': [Id];
  'posts/[id]/reads': [Id];
  profile: [];
  'sign-in': [{ next?: string }];
  viewer: [{ mediaId: string } & ({ postId: string } | { classId: string })];
}

type OpenScreen = <Name extends keyof Screens>(name: Name, ...params: Screens[Name]) => void;

/** Opens a screen by name. Given an address, the router would first rebuild its table of every route. */
export function useOpenScreen(): OpenScreen {
  return useNavigationContainerRef().navigate as OpenScreen;
}

import type { Roster, SchoolClass } from '@school-family/contract';

/** What the roster's sheet shows. It names its subject by id, so that it follows live changes. */
export type Panel =
  | { view: 'family' | 'renameChild' | 'addGuardian' | 'merge'; familyId: string }
  | { view: 'addSibling'; phones: string[] }
  | { view: 'invitation' | 'correctNumber' | 'correctName'; invitationId: string }
  | { view: 'member'; membershipId: string; familyId?: string };

export interface PanelProps {
  schoolClass: SchoolClass;
  roster: Roster;
  open: (panel: Panel) => void;
  close: () => void;
}

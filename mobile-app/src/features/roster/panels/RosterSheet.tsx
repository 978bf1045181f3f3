import type { ReactElement } from 'react';
import { Sheet } from '@/components';
import { t } from '@/i18n';
import { allInvitations, familyLabel, shownPhone } from '../states';
import { AddGuardianPanel, AddSiblingPanel, FamilyPanel, MergePanel, RenameChildPanel } from './FamilyPanel';
import { CorrectNamePanel, CorrectNumberPanel, InvitationPanel } from './InvitationPanel';
import { MemberPanel } from './MemberPanel';
import type { Panel, PanelProps } from './panel';

const familyViews = {
  family: FamilyPanel,
  renameChild: RenameChildPanel,
  addGuardian: AddGuardianPanel,
  merge: MergePanel,
};
const invitationViews = {
  invitation: InvitationPanel,
  correctNumber: CorrectNumberPanel,
  correctName: CorrectNamePanel,
};

/** Nothing once the subject is gone, as when a pending number joins. */
function contentOf(panel: Panel, props: PanelProps): { title: string; body: ReactElement } | undefined {
  const { families, teachers } = props.roster;
  if (panel.view === 'addSibling')
    return {
      title: t('roster.family.addSibling'),
      body: <AddSiblingPanel {...props} phones={panel.phones} />,
    };

  if ('invitationId' in panel) {
    const invitation = allInvitations(props.roster).find(({ id }) => id === panel.invitationId);
    const View = invitationViews[panel.view];
    return (
      invitation && { title: shownPhone(invitation.phone), body: <View {...props} invitation={invitation} /> }
    );
  }

  const family = families.find(({ id }) => id === panel.familyId);
  if (panel.view === 'member') {
    const member = (family ?? teachers).members.find(({ id }) => id === panel.membershipId);
    const body = member && <MemberPanel {...props} member={member} family={family} />;
    return body && { title: member.displayName || shownPhone(member.phone), body };
  }
  const View = familyViews[panel.view];
  return family && { title: familyLabel(family), body: <View {...props} family={family} /> };
}

/** One sheet whose content changes, since iOS cannot present a modal while another is closing. */
export function RosterSheet({ panel, ...props }: PanelProps & { panel?: Panel }): ReactElement {
  const content = panel && contentOf(panel, props);
  return (
    <Sheet visible={!!content} title={content?.title ?? ''} onClose={props.close}>
      {content?.body}
    </Sheet>
  );
}

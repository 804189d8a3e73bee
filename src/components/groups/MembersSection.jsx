import { StyleSheet } from 'react-native';
import { may } from '../../../common/permissions.js';
import { ROLE_TERMS } from '../../data/groupTerms.js';
import { openSheet } from '../../stores/useSheetStore.js';
import Button from '../Button.jsx';
import Row from '../Row.jsx';
import Section from '../Section.jsx';
import SwipeRow from '../SwipeRow.jsx';
import { revokeMember } from './groupActions.js';
import InviteSheet from './InviteSheet.jsx';

function MemberRow({ group, member }) {
  const { email, role, status, self } = member;
  const detail = [
    ROLE_TERMS[role].label,
    self && 'you',
    status === 'invited' && 'invited, has not signed up yet',
  ];
  const rowProps = { title: email, detail: detail.filter(Boolean).join(' · ') };
  if (self || !may(group.role, 'share')) {
    return <Row {...rowProps} />;
  }
  const revokeAccess = () => revokeMember(group, member);
  return (
    <SwipeRow label="Revoke" onSwipe={revokeAccess}>
      <Row
        {...rowProps}
        control={
          <Button
            kind="plain"
            title="Revoke"
            tone="danger"
            label={`Revoke ${email}`}
            onPress={revokeAccess}
          />
        }
      />
    </SwipeRow>
  );
}

export default function MembersSection({ group, members }) {
  const openInviteSheet = () =>
    openSheet(InviteSheet, {
      title: `Invite to ${group.name}`,
      groupId: group.id,
    });
  return (
    <Section
      icon="account-multiple-outline"
      title="Members"
      action={
        may(group.role, 'share') && (
          <Button
            kind="plain"
            icon="plus"
            title="Invite"
            onPress={openInviteSheet}
            style={styles.inviteButton}
          />
        )
      }
    >
      {members.map(member => (
        <MemberRow key={member.id} group={group} member={member} />
      ))}
    </Section>
  );
}

// Cancels the button's padding, to align its title with the gutter.
const styles = StyleSheet.create({ inviteButton: { marginRight: -12 } });

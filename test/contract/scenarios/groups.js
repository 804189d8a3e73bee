import { PASSWORD as password, refused } from '../stage.js';

export default {
  async 'creating, changing and deleting a group'({ signUp, forgetPasswords }) {
    const phone = await signUp('organiser@example.com');
    await refused('invalid', phone.createGroup({ name: 'x'.repeat(41) }));
    const { id } = (await phone.createGroup({ name: ' Web  farm ' })).group;
    await refused('invalid', phone.updateGroup(id, { offlineWindowSec: 29 }));
    forgetPasswords();
    await phone.updateGroup(id, { name: 'Edge', offlineWindowSec: 30 });
    await refused(
      'passwordRequired',
      phone.updateGroup(id, { mode: 'disabled' }),
    );
    await phone.updateGroup(id, { mode: 'disabled', password });
    await phone.listGroups();
    await phone.deleteGroup(id);
    await refused('notFound', phone.getGroup(id));
  },

  async 'sharing a group'({ signUp }) {
    const owner = await signUp('sharer@example.com');
    const manager = await signUp('manager@example.com');
    const id = owner.groupId;
    await refused('notFound', manager.getGroup(id));
    await owner.invite(id, { email: manager.email, role: 'manager' });
    const invitation = { email: 'member@example.com', role: 'member' };
    const invited = await owner.invite(id, invitation);
    await refused('conflict', owner.invite(id, invitation));
    await owner.getGroup(id);

    const member = await signUp(invitation.email);
    await member.getGroup(id);
    await refused('forbidden', member.updateGroup(id, { mode: 'permissive' }));
    await manager.updateGroup(id, { mode: 'permissive' });
    await refused('forbidden', manager.updateGroup(id, { name: 'Mine' }));
    await refused('forbidden', manager.createEnrollmentCode(id));
    await refused('forbidden', manager.deleteGroup(id));
    await refused('forbidden', owner.leaveGroup(id));

    await manager.leaveGroup(id);
    await owner.revokeMember(id, invited.member.id);
    await refused('notFound', member.getGroup(id));
    await owner.getGroup(id);
  },

  async 'renaming, moving and removing a server'({
    signUp,
    addServer,
    forgetPasswords,
  }) {
    const phone = await signUp('operator@example.com');
    const { id } = await addServer(phone);
    const groupId = (await phone.createGroup({ name: 'Lab' })).group.id;
    await phone.listServers();
    await refused('conflict', phone.deleteGroup(phone.groupId));

    forgetPasswords();
    await refused('invalid', phone.updateServer(id, { name: ' ' }));
    await phone.updateServer(id, { name: 'bastion' });
    await refused('passwordRequired', phone.createEnrollmentCode(groupId));
    await refused('passwordRequired', phone.updateServer(id, { groupId }));
    await refused('passwordRequired', phone.removeServer(id));
    await phone.updateServer(id, { groupId, password });
    await phone.listGroups();
    await phone.removeServer(id);
    await refused('notFound', phone.removeServer(id));
  },
};

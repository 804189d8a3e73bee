import assert from 'node:assert/strict';
import { waitUntil } from '../../support/waitUntil.js';
import { DEVICE, refused } from '../stage.js';

const APPROVE = { decision: 'approve' };
const DENY = { decision: 'deny' };
const LONG_AGO = '2020-01-01T00:00:00.000Z';

export default {
  async 'deciding a login'({ signUp, signIn, addServer }) {
    const phone = await signUp('decider@example.com');
    const slower = await signIn(phone);
    const server = await addServer(phone);
    const { id } = await server.login();
    await phone.listRequests();
    await phone.decide(id, APPROVE);
    await phone.decide(id, APPROVE);
    await assert.rejects(slower.decide(id, DENY), {
      status: 409,
      message: 'Already decided by Pixel 9',
    });

    const withdrawn = await server.login();
    await server.withdraw(withdrawn.id);
    await refused('alreadyDecided', phone.decide(withdrawn.id, APPROVE));
    await phone.getRequest(withdrawn.id);
    await refused('notFound', phone.getRequest(server.id));
    await phone.listRequests();
  },

  async 'trusting an address, and ending that'({ signUp, addServer }) {
    const phone = await signUp('trusting@example.com');
    const server = await addServer(phone);
    await phone.updateGroup(phone.groupId, { mode: 'permissive' });
    await phone.decide((await server.login()).id, APPROVE);
    const { trusted } = await phone.getGroup(phone.groupId);
    await phone.endTrust(phone.groupId, trusted[0].id);
    await phone.getGroup(phone.groupId);
  },

  async 'paging and filtering the log'({ signUp, addServer }) {
    const phone = await signUp('auditor@example.com');
    const servers = [await addServer(phone), await addServer(phone)];
    await phone.decide((await servers[0].login()).id, APPROVE);
    await phone.decide((await servers[1].login()).id, DENY);
    await servers[1].login();

    const { logs, nextCursor } = await phone.listLogs({ limit: 2 });
    await phone.listLogs({ limit: 2, cursor: nextCursor });
    await phone.listLogs({ groupId: phone.groupId, status: 'denied' });
    await phone.listLogs({ serverId: servers[0].id });
    await phone.listLogs({ from: LONG_AGO, to: logs[0].createdAt });
    await phone.listLogs({ to: LONG_AGO });
    await refused(
      'invalid',
      phone.listLogs({ from: logs[0].createdAt, to: LONG_AGO }),
    );
  },

  async 'hearing of a login on the socket'({ signUp, addServer, transcript }) {
    const phone = await signUp('listener@example.com');
    const server = await addServer(phone);
    const heard = [];
    phone.socket.onMessage(message => heard.push(message));
    phone.socket.onState(state => heard.push({ state }));

    async function hear(isAwaited) {
      const message = await waitUntil(
        () => heard.find(isAwaited) ?? assert.fail(`Not heard: ${isAwaited}`),
      );
      transcript.push(message);
      return message;
    }

    phone.socket.open(phone.target);
    try {
      const { pushToken } = await hear(({ type }) => type === 'ready');
      await phone.registerDevice({ ...DEVICE, pushToken });
      const { id } = await server.login();
      await hear(({ request }) => request?.status === 'pending');
      await phone.decide(id, DENY);
      await hear(({ request }) => request?.status === 'denied');
      await phone.updateServer(server.id, { name: 'bastion' });
      await hear(({ subject }) => subject === 'servers');
      await phone.signOut();
      await hear(({ state }) => state === 'deviceRevoked');
    } finally {
      phone.socket.close();
    }
  },
};

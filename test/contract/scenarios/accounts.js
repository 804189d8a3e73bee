import { DEVICE as device, PASSWORD as password, refused } from '../stage.js';

const newPassword = 'another long password';
const UNKNOWN_KEY = 'AAAAA-AAAAA';

export default {
  async 'signing up, in and out'({ newPhone, mailedCode }) {
    const email = 'newcomer@example.com';
    const visitor = newPhone();
    await refused('unauthorized', visitor.listDevices());
    await refused('invalid', visitor.signUp({ email: 'nobody', password }));
    await refused('invalid', visitor.signUp({ email, password: 'short' }));

    const first = await visitor.signUp({
      email: ' Newcomer@Example.com',
      password,
    });
    const { ticket } = await visitor.resendCode({ ticket: first.ticket });
    const code = mailedCode(email);
    const wrong = code.replace(/\d/, digit => (Number(digit) + 1) % 10);
    await refused('wrongCode', visitor.verify({ ticket, code: wrong, device }));
    const phone = newPhone(await visitor.verify({ ticket, code, device }));
    await refused('ticketExpired', visitor.verify({ ticket, code, device }));
    await phone.listDevices();

    await refused(
      'wrongPassword',
      phone.changePassword({ password: newPassword, newPassword }),
    );
    await phone.changePassword({ password, newPassword });
    await refused('wrongCredentials', visitor.signIn({ email, password }));
    await phone.signOut();
    await refused('deviceRevoked', phone.listDevices());
  },

  async 'revoking a lost phone'({ signUp, signIn, forgetPasswords }) {
    const lost = await signUp('traveller@example.com');
    const phone = await signIn(lost);
    await phone.listDevices();
    forgetPasswords();
    await refused('passwordRequired', phone.revokeDevice(lost.deviceId));
    await refused(
      'wrongPassword',
      phone.revokeDevice(lost.deviceId, { password: newPassword }),
    );
    await phone.revokeDevice(lost.deviceId, { password });
    await refused('deviceRevoked', lost.listDevices());
    await phone.listDevices();
  },

  async 'making, testing and spending emergency keys'({
    signUp,
    newPhone,
    mailedCode,
  }) {
    const phone = await signUp('prepared@example.com');
    const { email } = phone;
    const { setId, keys } = await phone.generateKeys();
    await phone.getKeys();
    await phone.confirmKeys({ setId });
    await phone.confirmKeys({ setId });
    await phone.testKey({ key: keys[0].toLowerCase() });
    await phone.testKey({ key: UNKNOWN_KEY });
    await refused('invalid', phone.testKey({ key: 'ABC' }));

    const visitor = newPhone();
    const { ticket } = await visitor.signIn({ email, password });
    await refused(
      'wrongKey',
      visitor.verify({ ticket, emergencyKey: UNKNOWN_KEY, device }),
    );
    await visitor.verify({ ticket, emergencyKey: keys[0], device });
    await phone.testKey({ key: keys[0] });
    await phone.getKeys();

    const forgotten = await visitor.forgotPassword({ email });
    await visitor.resetPassword({
      ticket: forgotten.ticket,
      code: mailedCode(email),
      emergencyKey: keys[1],
      newPassword,
      device,
    });
    await refused('deviceRevoked', phone.getKeys());
  },

  async 'deleting an account'({ signUp }) {
    const phone = await signUp('leaver@example.com');
    const member = await signUp('stayer@example.com');
    await phone.invite(phone.groupId, { email: member.email, role: 'member' });
    await refused('invalid', phone.requestDeletion({ email: member.email }));
    await phone.requestDeletion({ email: 'Leaver@example.com ' });
    await refused('deviceRevoked', phone.listDevices());
    await member.listGroups();
  },
};

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { actAsPhone } from '../support/service/phone.js';
import {
  assertAdmitted,
  assertLog,
  assertRefused,
  startSite,
  WITH_GATE,
} from './support/site.js';

/** A login that waits on the first process, seen by a phone on the second. */
async function waitingAcrossTwo(t) {
  const site = await startSite(t);
  const second = await site.addProcess();
  const phoneOnSecond = await actAsPhone(second, site.phone);
  const socket = await phoneOnSecond.openSocket();
  const ssh = site.login();
  const { request } = await socket.waitFor(({ type }) => type === 'request');
  assert.equal(await ssh.reference(), request.reference);
  return { ...site, second, phoneOnSecond, socket, ssh, id: request.id };
}

test(
  'gate and phone work together from different processes',
  WITH_GATE,
  async t => {
    const { phone, phoneOnSecond, socket, ssh, id, login } =
      await waitingAcrossTwo(t);
    await phoneOnSecond.approve(id);
    await assertAdmitted(ssh);

    const unwanted = login();
    await phoneOnSecond.deny((await phoneOnSecond.nextRequest()).id);
    await assertRefused(unwanted, /denied/);
    await assertLog(phone, ['approved', 'denied']);

    await phone.post('/v1/auth/sign-out');
    assert.deepEqual(await socket.closed, {
      code: 4401,
      reason: 'deviceRevoked',
    });
  },
);

test(
  "a waiting login survives kill -9 of its gate's process",
  WITH_GATE,
  async t => {
    const { first, second, proxy, phoneOnSecond, ssh, id } =
      await waitingAcrossTwo(t);
    await first.program.kill('SIGKILL');
    await ssh.waitFor('unreachable');
    assert.ok(ssh.isRunning());
    await phoneOnSecond.approve(id);
    proxy.forwardTo(second);
    await assertAdmitted(ssh);
    await assertLog(phoneOnSecond, ['approved']);
  },
);

test(
  "a waiting login survives kill -9 of its phone's process",
  WITH_GATE,
  async t => {
    const { second, phone, socket, ssh, id } = await waitingAcrossTwo(t);
    await second.program.kill('SIGKILL');
    await socket.closed;
    assert.equal((await phone.nextRequest()).id, id);
    await phone.approve(id);
    await assertAdmitted(ssh);
    await assertLog(phone, ['approved']);
  },
);

test(
  'a waiting login survives a clean restart of the only process',
  WITH_GATE,
  async t => {
    const { first, proxy, phone, addProcess, login } = await startSite(t);
    const ssh = login();
    await ssh.reference();
    const socket = await phone.openSocket();
    const { code, output } = await first.program.kill('SIGTERM');
    assert.equal(code, 0);
    assert.doesNotMatch(output, /failed/);
    await socket.closed;

    const next = await addProcess();
    proxy.forwardTo(next);
    const samePhone = await actAsPhone(next, phone);
    await samePhone.approve((await samePhone.nextRequest()).id);
    await assertAdmitted(ssh);
    await assertLog(samePhone, ['approved']);
  },
);

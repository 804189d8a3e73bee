import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createCipher } from '../../server/sealing/cipher.js';
import { forAll } from '../support/property.js';
import { serviceForThisFile } from './support/fixture.js';

const service = await serviceForThisFile();
const [first] = service.settings.dataKeys;
const second = { version: 2, hex: 'b'.repeat(64) };
const { seal, open } = createCipher([first]);

test('a sealed value opens in its own table and row, and nowhere else', () =>
  forAll(fc.string({ unit: 'binary' }), fc.uuid(), (value, row) => {
    const sealed = seal('logins', row, value);
    assert.equal(open('logins', row, sealed), value);
    assert.notDeepEqual(seal('logins', row, value), sealed);
    assert.throws(() => open('servers', row, sealed));
    assert.throws(() => open('logins', 'another row', sealed));
  }));

test('a sealed value that is altered or cut short does not open', () =>
  forAll(
    fc.string(),
    fc.nat(),
    fc.integer({ min: 1, max: 255 }),
    (value, where, change) => {
      const sealed = seal('logins', 'row', value);
      const at = where % sealed.length;
      assert.throws(() => open('logins', 'row', sealed.subarray(0, at)));
      sealed[at] += change;
      assert.throws(() => open('logins', 'row', sealed));
    },
  ));

test('the service takes a further key, and refuses to start with a wrong or missing one', async () => {
  const phone = await service.signUp();
  await service.stop();
  const wrong = { ...second, version: 1 };
  await assert.rejects(
    service.start({ dataKeys: [wrong] }),
    /Key 1 .* is not the one/,
  );
  await assert.rejects(service.start({ dataKeys: [second] }), /lacks key 1/);

  await service.start({ dataKeys: [first, second] });
  const next = await service.signIn(phone);
  assert.equal((await next.get('/v1/devices')).devices.length, 2);
  await service.stop();
  await assert.rejects(service.start({ dataKeys: [first] }), /lacks key 2/);
});

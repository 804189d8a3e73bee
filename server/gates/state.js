import { deriveServerSecret } from '../../common/offlineCode.js';
import { fromHex, hmacHex } from '../sealing/secrets.js';

function deviceLine(vault, server, { id, sealed }) {
  const offlineSecret = vault.open('devices.secret', id, fromHex(sealed));
  return `${id} ${deriveServerSecret(hmacHex, offlineSecret, server.id)}`;
}

function keysLine(vault, { id, sealed, unused }) {
  const { salt, hashes } = vault.open('key_sets', id, fromHex(sealed));
  return [id, salt, ...unused.map(place => hashes[place])].join(' ');
}

/** What a gate needs when cut off. One statement, so it matches its revision. */
export async function readState({ db, vault }, server) {
  const group = await db.row`
    SELECT g.revision, g.mode, g.offline_window_sec,
      array(
        SELECT json_build_object(
          'id', id, 'sealed', encode(sealed_secret, 'hex'))
        FROM group_devices WHERE group_id = g.id ORDER BY id) AS devices,
      array(
        SELECT json_build_object(
          'id', id, 'sealed', encode(sealed, 'hex'), 'unused', array(
            SELECT place FROM emergency_keys
            WHERE set_id = s.id AND uses = '{}' ORDER BY place))
        FROM group_key_sets s WHERE group_id = g.id ORDER BY id) AS key_sets
    FROM groups g WHERE g.id = ${server.group_id}`;
  return {
    revision: group.revision,
    mode: group.mode,
    window: group.offline_window_sec,
    device: group.devices.map(device => deviceLine(vault, server, device)),
    keys: group.key_sets.map(set => keysLine(vault, set)),
  };
}

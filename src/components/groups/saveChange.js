import { refreshSubjects } from '../../stores/freshness.js';
import { attempt } from '../../utils/toasts.js';
import confirm from '../sheets/confirm.jsx';
import withPassword from '../sheets/withPassword.jsx';

/** Changes a group or a server, and resolves once the screens show it. */
export async function saveChange(call) {
  const reply = await withPassword(call);
  await refreshSubjects('groups');
  return reply;
}

/** Asks first, and resolves to whether the change was made. */
export async function saveIfConfirmed(call, { done, ...question }) {
  const isWanted = await confirm({ destructive: true, ...question });
  return isWanted && attempt(() => saveChange(call), done);
}

import { OWNER } from '../../../dev/fakes/service.js';
import { createFakeWorld } from '../../../dev/fakes/world.js';
import { renderApp } from './renderApp.jsx';
import { press, type } from './user.js';

/** An empty app, and an `account` that the service already knows. */
export function renderNewPhone() {
  const world = createFakeWorld();
  return renderApp({ ...world, account: world.service.addAccount() });
}

export async function givePassword({ email, password } = OWNER) {
  await type('Service address', 'shellnod.example.com');
  await type('E-mail', email);
  await type('Password', password);
  await press('Sign in');
}

export async function giveCode(code) {
  await type('Mailed code', code);
  await press('Verify');
}

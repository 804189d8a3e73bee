import { OWNER } from '../../../dev/fakes/service.js';
import { renderApp, signedInWorld } from './renderApp.jsx';
import { openTab, press, type } from './user.js';

/** Starts the app on a tab, once `arrange(service)` has set the scene. */
export async function startOnTab(tab, arrange) {
  const world = signedInWorld();
  const arranged = arrange?.(world.service);
  await renderApp(world);
  await openTab(tab);
  return { world, service: world.service, arranged };
}

/** Another account's group, Backbone, in which the first account has a role. */
export function shareGroup(service, role) {
  const { email } = service.addAccount({ email: 'network@example.com' });
  const group = service.addGroup({ name: 'Backbone', ownerEmail: email });
  service.addMember(group.id, { email: service.state.accounts[0].email, role });
  return group;
}

export const addServers = (service, count) =>
  Array.from({ length: count }, (_, index) =>
    service.addServer({ name: `node-${index + 1}` }),
  );

export async function confirmPassword() {
  await type('Password', OWNER.password);
  await press('Confirm');
}

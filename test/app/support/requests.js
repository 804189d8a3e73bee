import { screen } from '@testing-library/react-native';
import { outside, renderApp } from './renderApp.jsx';
import { press } from './user.js';

export const OFFLINE_BANNER = 'No connection — use offline code';

export const APPROVED_ELSEWHERE = {
  status: 'approved',
  method: 'push',
  decidedDeviceId: 'another-phone',
  decidedDeviceModel: 'iPhone 16',
};

export const raise = (world, fields) =>
  outside(() => world.service.raiseRequest(fields));

/** Starts the app, and opens a new request from the sheet that it raises. */
export async function reviewRequest(fields, phone) {
  const world = await renderApp(phone);
  const login = await raise(world, fields);
  await press('Review');
  return { world, login };
}

export const button = name => screen.getByRole('button', { name });

export const heading = name => screen.queryByRole('heading', { name });

export const risenSheet = () => screen.queryByLabelText('New SSH login');

export const requestRows = () =>
  screen.queryAllByRole('button', { name: /@web-1/ });

export const callsTo = (world, name) =>
  world.api.calls.filter(call => call.name === name);

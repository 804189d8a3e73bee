import createEmitter from '../../src/utils/createEmitter.js';
import { loadAdapter, promisesSettled, startPhone } from './support/phone.js';

function register(os, startRuntime) {
  const phone = startPhone(os);
  const tasks = [];
  jest.spyOn(require('react-native'), 'AppRegistry', 'get').mockReturnValue({
    registerHeadlessTask: (_, provide) => tasks.push(provide()),
  });
  const [socket, network] = [createEmitter(), createEmitter()];
  const world = {
    socket: { onState: socket.on },
    connectivity: { onChange: network.on },
    notifications: { showNotice: jest.fn(), stopListening: jest.fn() },
  };
  loadAdapter('backgroundTask')(world, startRuntime);
  return { task: tasks[0], world, phone, socket, network };
}

test('starts the runtime with no screen, and stays unfinished so that timers run', async () => {
  const startRuntime = jest.fn(async () => {});
  const { task, world } = register('android', startRuntime);
  const finished = jest.fn();
  task().finally(finished);
  await promisesSettled();
  expect(startRuntime).toHaveBeenCalledWith(world);
  expect(finished).not.toHaveBeenCalled();
});

test('when the runtime cannot start, says so and stops claiming to listen', async () => {
  const { task, world } = register('android', () =>
    Promise.reject(new Error('keychain')),
  );
  await task();
  expect(world.notifications.showNotice.mock.lastCall[0].title).toMatch(
    /not listening/,
  );
  expect(world.notifications.stopListening).toHaveBeenCalledTimes(1);
});

test('a lost connection keeps the phone awake once, however many retries fail', () => {
  const { phone, socket } = register('android');
  ['open', 'closed', 'closed', 'closed'].forEach(state => socket.emit(state));
  expect(phone.stayAwakeBriefly).toHaveBeenCalledTimes(1);
});

test('a network that returns keeps the phone awake, and one that goes does not', () => {
  const { phone, network } = register('android');
  network.emit(false);
  expect(phone.stayAwakeBriefly).not.toHaveBeenCalled();
  network.emit(true);
  expect(phone.stayAwakeBriefly).toHaveBeenCalledTimes(1);
});

test('iOS gets no task', () => {
  expect(register('ios').task).toBeUndefined();
});

import { screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { emailProblem } from '../../common/inputRules.js';
import { OWNER } from '../../dev/fakes/service.js';
import Field from '../../src/components/Field.jsx';
import choose from '../../src/components/sheets/choose.jsx';
import confirm from '../../src/components/sheets/confirm.jsx';
import Sheet from '../../src/components/sheets/Sheet.jsx';
import withPassword from '../../src/components/sheets/withPassword.jsx';
import SubmitButton from '../../src/components/SubmitButton.jsx';
import useSubmit from '../../src/hooks/useSubmit.js';
import { openSheet } from '../../src/stores/useSheetStore.js';
import { startOnTab } from './support/manage.js';
import { outside, renderApp } from './support/renderApp.jsx';
import {
  button,
  callsTo,
  heading,
  raise,
  risenSheet,
} from './support/requests.js';
import { press, type } from './support/user.js';

/** Opens a sheet, and returns a mock that is called with its answer. */
async function ask(question) {
  const answered = jest.fn();
  await outside(() => {
    question().then(answered);
  });
  return answered;
}

const askToRemove = () =>
  confirm({ title: 'Remove it?', confirmTitle: 'Remove' });

function Invitation({ world: { api, account }, close }) {
  const form = useForm({ defaultValues: { email: '' } });
  const submission = useSubmit(async ({ email }) => {
    await withPassword(password =>
      api.invite(account.groupId, { email, role: 'member', password }),
    );
    close(email);
  }, form);
  return (
    <Sheet title="Invite" onCancel={close}>
      <Field
        control={form.control}
        name="email"
        label="E-mail"
        problem={emailProblem}
      />
      <SubmitButton title="Send" submission={submission} />
    </Sheet>
  );
}

async function sendInvitation(email) {
  const world = await renderApp();
  world.service.forgetPasswords();
  const answered = await ask(() => openSheet(Invitation, { world }));
  await type('E-mail', email);
  await press('Send');
  return { world, answered };
}

async function givePassword(password) {
  await type('Password', password);
  await press('Confirm');
}

test.each([
  ['Remove', true],
  ['Cancel', false],
  ['Dismiss', false],
])('%s answers a question with %s', async (title, answer) => {
  await renderApp();
  const answered = await ask(askToRemove);
  await press(title);
  expect(answered).toHaveBeenCalledWith(answer);
});

test('a menu answers with the chosen value', async () => {
  await renderApp();
  const options = [
    { value: 'rename', label: 'Rename' },
    { value: 'move', label: 'Move' },
  ];
  const answered = await ask(() => choose({ title: 'web-1', options }));
  await press('Move');
  expect(answered).toHaveBeenCalledWith('move');
});

test('a new request shows over an open sheet', async () => {
  const world = await renderApp();
  await ask(askToRemove);
  await raise(world);
  expect(risenSheet()).toBeVisible();
});

test('Later returns to the sheet that a request covered', async () => {
  const world = await renderApp();
  const answered = await ask(askToRemove);
  await raise(world);
  await press('Later');
  await press('Remove');
  expect(answered).toHaveBeenCalledWith(true);
});

test('opening a sheet dismisses the keyboard of the screen below', async () => {
  await renderApp();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await ask(askToRemove);
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

describe('a tap on the backdrop of a form', () => {
  async function dismissGroupForm(name) {
    await startOnTab('Servers');
    await press('New group');
    await type('Name', name);
    await press('Dismiss');
  }

  test('closes an unchanged form', async () => {
    await dismissGroupForm('');
    expect(heading('Servers')).toBeVisible();
  });

  test('keeps the input after Keep editing', async () => {
    await dismissGroupForm('Lab');
    await press('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lab');
  });

  test('closes a changed form after Discard', async () => {
    await dismissGroupForm('Lab');
    await press('Discard');
    expect(heading('Servers')).toBeVisible();
  });
});

test('a tap on a notification answers an open question with no', async () => {
  const world = await renderApp();
  const answered = await ask(askToRemove);
  const login = await raise(world);
  await outside(() => world.notifications.tap(login.id));
  expect(answered).toHaveBeenCalledWith(false);
  expect(heading('deploy@web-1')).toBeVisible();
});

test('a form is checked before it is sent', async () => {
  const { world } = await sendInvitation('nobody');
  expect(screen.getByText(emailProblem('nobody'))).toBeVisible();
  expect(callsTo(world, 'invite')).toEqual([]);
});

test('the password is asked for until it is right', async () => {
  const { answered } = await sendInvitation('member@example.com');
  await givePassword('not the password');
  expect(heading('Confirm your password')).toBeVisible();
  expect(answered).not.toHaveBeenCalled();

  await givePassword(OWNER.password);
  expect(answered).toHaveBeenCalledWith('member@example.com');
});

test('declining to give the password keeps what was typed, and is no error', async () => {
  await sendInvitation('member@example.com');
  await press('Cancel');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
    'member@example.com',
  );
  expect(screen.queryByText(/password/)).toBeNull();
  expect(button('Send')).toBeEnabled();
});

test('the service’s objection to a field lands on that field, after the password', async () => {
  const { world } = await sendInvitation('member@example.com');
  const message = 'That address is already invited.';
  world.api.simulate.failNext('invite', {
    status: 409,
    code: 'conflict',
    field: 'email',
    message,
  });
  await givePassword(OWNER.password);
  expect(screen.getByHintText(message)).toHaveDisplayValue(
    'member@example.com',
  );
});

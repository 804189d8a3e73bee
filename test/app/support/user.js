import { fireEvent, screen } from '@testing-library/react-native';
import { pass } from './renderApp.jsx';

/** Waits until the control is enabled. Of several, the last is the one on top. */
export async function press(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(controls.at(-1));
  await pass();
}

export async function type(label, text) {
  const fields = await screen.findAllByLabelText(label);
  fireEvent.changeText(fields.at(-1), text);
  await pass();
}

/** Jest runs as iOS, where a tab is a button whose label says that it is one. */
export const openTab = name => press(new RegExp(`^${name}, `));

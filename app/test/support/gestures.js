// Controls are found by role and name, as a screen reader finds them.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

async function press(role, name, touch = {}) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }), { nativeEvent: touch });
}

export const ONE_PLACE = { pageX: 200, pageY: 780 };

/** Two of these in a row are a double tap. */
export const tapInOnePlace = (name) => press('button', name, ONE_PLACE);

export const tap = (name) => press('button', name);
export const tick = (name) => press('checkbox', name);
export const choose = (name) => press('radio', name);

export const goTo = (name) => press('tab', name);

export function findButton(name, state) {
  return screen.findByRole('button', { name, ...state });
}

export async function toggle(name) {
  const control = await screen.findByRole('switch', { name });
  fireEvent(control, 'valueChange', !control.props.value);
}

export async function type(label, typed) {
  fireEvent.changeText(await screen.findByLabelText(label), typed);
}

export async function expectText(wording) {
  await screen.findByText(wording);
}

export async function expectNoText(wording) {
  await waitFor(() => expect(screen.queryAllByText(wording).length).toBe(0));
}

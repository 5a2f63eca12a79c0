// Controls are found by role and name, as a screen reader finds them.
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

async function press(role, name) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export const tap = (name) => press('button', name);
export const tick = (name) => press('checkbox', name);
export const choose = (name) => press('radio', name);
export const toggle = (name) => press('switch', name);
export const goTo = (name) => press('tab', name);

export const text = (wording) => screen.findByText(wording);
export const button = (name, state) => screen.findByRole('button', { name, ...state });

export async function type(label, typed) {
  fireEvent.changeText(await screen.findByLabelText(label), typed);
}

export function gone(wording) {
  return waitFor(() => expect(screen.queryAllByText(wording).length).toBe(0));
}

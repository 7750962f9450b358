import { fireEvent, screen } from 'expo-router/testing-library';
import { advanceTime } from './createTestApp';

/** Presses the control with this accessibility role and name, and waits for the result. */
export async function press(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

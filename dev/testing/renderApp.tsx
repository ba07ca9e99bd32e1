import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/App';
import { createMockServer } from './mockServer';
import { createTestDevice } from './testDevice';

/** Lets pending requests, renders and storage writes finish. */
export async function flushPendingWork() {
  for (let round = 0; round < 4; round += 1) await act(() => jest.advanceTimersByTimeAsync(100));
}

export async function pressText(text: string | RegExp) {
  fireEvent.press(await screen.findByText(text));
  await flushPendingWork();
}

/** Finds a tab by its label, because its role differs between the platforms. */
export async function pressTab(name: string) {
  fireEvent.press(await screen.findByLabelText(name));
  await flushPendingWork();
}

export async function pressRole(role: 'button' | 'radio', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushPendingWork();
}

export async function submitSignIn() {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'user@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'test password');
  await pressRole('button', 'Sign in');
}

/** The whole app on a test device and a mock server, with fake timers. Set the routes up, then call `signIn`. */
export function createTestApp() {
  jest.useFakeTimers();
  const server = createMockServer();
  const device = createTestDevice();

  async function start() {
    render(<App device={device} />);
    await flushPendingWork();
  }

  return {
    server,
    device,
    start,
    async signIn() {
      await start();
      await submitSignIn();
    },
    /** Only the device's storage survives. */
    async restart() {
      await flushPendingWork();
      screen.unmount();
      await start();
    },
  };
}

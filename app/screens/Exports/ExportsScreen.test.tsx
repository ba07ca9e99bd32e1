import { fireEvent, screen } from '@testing-library/react-native';
import { loadFixture } from '@testing/mockServer';
import { createTestApp, pressRole, pressTab, pressText, submitSignIn } from '@testing/renderApp';

const FILE_NAME = 'home_company_2026-11-18_2026-11-19.csv';
const DIRECTORY = `exports/${loadFixture('me').id}`;

async function exportHome(exportCount = 1) {
  const app = createTestApp();
  await app.signIn();
  for (let index = 0; index < exportCount; index += 1) await pressRole('button', 'Export');
  await pressTab('More');
  return app;
}

async function openFile() {
  await pressText('Exports');
  await pressText(FILE_NAME);
}

async function renameFile(name: string) {
  await openFile();
  await pressText('Rename');
  fireEvent.changeText(screen.getByLabelText('File name'), name);
  await pressRole('button', 'Save');
}

test('renaming moves the file and updates the list', async () => {
  const { device } = await exportHome();
  await renameFile('Città novembre');

  expect(await device.files.listFileNames(DIRECTORY)).toEqual(['Città novembre.csv']);
  expect(screen.getByText('Città novembre.csv')).toBeOnTheScreen();
});

test.each([
  ['../other', 'Use only letters, digits, spaces, - and _'],
  ['HOME_company_2026-11-18_2026-11-19_2', 'Another file has this name'],
])('the name %s is refused', async (name, message) => {
  await exportHome(2);
  await renameFile(name);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('deleting removes the file after a confirmation', async () => {
  const { device } = await exportHome();
  await openFile();
  await pressText('Delete');
  await pressRole('button', 'Delete');

  expect(await device.files.listFileNames(DIRECTORY)).toEqual([]);
});

test('a manager who signs in after the owner sees none of the owner’s figures or exports offline', async () => {
  const { server } = await exportHome();
  await pressText('Settings');
  await pressText('Sign out');
  fireEvent.press(screen.getAllByText('Sign out').at(-1));

  const owner = loadFixture('me');
  const [shop] = owner.shops;
  server.on('/me', { body: { ...owner, id: 'manager', role: 'manager', allowed_pos: [shop.id], shops: [shop] } });
  server.on('/home', 'network');
  await submitSignIn();

  expect(screen.getByText('Offline – no saved data')).toBeOnTheScreen();
  await pressTab('More');
  expect(screen.getByText('No saved files')).toBeOnTheScreen();
});

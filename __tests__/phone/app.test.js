import {fireEvent, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {installSampleSeries} from '../../dev/sample';
import {
  deviceFs,
  findByLabel,
  leaveForeground,
  findByRole,
  findByText,
  pressControl,
  recreateActivity,
  renderPhoneApp,
} from './support/phone_app';

async function submitPrompt(text) {
  const field = await findByLabel(/name|title/i);
  fireEvent.changeText(field, text);
  fireEvent(field, 'submitEditing');
}

async function createProject() {
  await renderPhoneApp();
  await pressControl('button', 'Add project');
  await submitPrompt('Saga');
  await findByRole('button', 'Add book');
}

test('a fresh install offers to create a project', async () => {
  await renderPhoneApp();
  expect(await findByText('Create your first project')).toBeOnTheScreen();
});

test("a new project is a directory in the phone's storage", async () => {
  await createProject();
  const {name} = JSON.parse(await deviceFs.read('Projects/Saga/project.json'));
  expect(name).toBe('Saga');
});

test('Project Home lists the books of a project', async () => {
  await renderPhoneApp(installSampleSeries);
  await pressControl('button', /^The Salt Meridian/);
  expect(await findByText('The Drowned Road')).toBeOnTheScreen();
});

test('Manuscript lists the scenes of a book', async () => {
  await renderPhoneApp(installSampleSeries);
  await pressControl('button', /^The Salt Meridian/);
  await pressControl('button', /^Low Water/);
  expect(await findByText('The harbour at dawn')).toBeOnTheScreen();
});

test('Recently deleted opens from Project Home', async () => {
  await createProject();
  await pressControl('button', /^Recently deleted/);
  expect(await findByText('Nothing deleted')).toBeOnTheScreen();
});

test('a recreated activity starts no second store on the same files', async () => {
  await renderPhoneApp();
  AppState.addEventListener.mockClear();
  await recreateActivity();
  expect(AppState.addEventListener).not.toHaveBeenCalled();
});

test('every tab opens over the sample series', async () => {
  await renderPhoneApp(installSampleSeries);
  await pressControl('button', /^The Salt Meridian/);
  await findByRole('button', 'Add book');
  for (const tab of screen.getAllByRole('tab')) {
    const name = tab.props.accessibilityLabel;
    await pressControl('tab', name);
    expect(await findByRole('tab', name)).toBeSelected();
  }
});

test('typed text is in the scene file once the app leaves the foreground', async () => {
  await renderPhoneApp(installSampleSeries);
  await pressControl('button', /^The Salt Meridian/);
  await pressControl('button', /^Low Water/);
  await pressControl('button', /^Market day/);
  const input = await findByLabel(/^Text of Market day/);
  const text = 'The gate fell.';
  const selection = {start: text.length, end: text.length};
  fireEvent(input, 'change', {nativeEvent: {text, selection}});

  await leaveForeground();

  const scenePath =
    'Projects/The Salt Meridian/books/low-water/salt-tax/market-day.md';
  expect(await deviceFs.read(scenePath)).toContain(text);
});

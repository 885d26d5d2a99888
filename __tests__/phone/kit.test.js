import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {clearTimers} from 'mobx-react';
import {I18nextProvider} from 'react-i18next';
import {Platform} from 'react-native';

import {GestureHandlerRootView} from 'react-native-gesture-handler';

import {ChoiceField, DragHandle, ReorderableList} from '../../src/components';
import {ErrorBoundary} from '../../src/components/feedback/error_boundary';
import {SheetHost} from '../../src/components/sheets/sheet_host';
import {StoreContext} from '../../src/components/store_context';
import {i18n} from '../../src/locales';
import {createTestProject, typeInScene} from '../support/app';
import {waitForSheetsToUnmount} from './support/sheets';

function renderWithStore(store, element) {
  render(
    <StoreContext value={store}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SheetHost>{element}</SheetHost>
        </GestureHandlerRootView>
      </I18nextProvider>
    </StoreContext>,
  );
}

// FlashList finishes loading in the frame after it mounts.
function waitForListLoad() {
  return act(() => new Promise(requestAnimationFrame));
}

function pressButton(name) {
  return act(async () => {
    fireEvent.press(screen.getByRole('button', {name}));
  });
}

describe('after a render error with unsaved text', () => {
  function BrokenScreen() {
    throw new Error('Render failed');
  }

  async function renderBrokenScreen({isStorageFull}) {
    const context = await createTestProject({Dock: 'Ash'});
    await typeInScene(context.project, context.scenes[0].id, 'es');
    context.projectFs.setStorageFull(isStorageFull);
    renderWithStore(
      context.store,
      <ErrorBoundary>
        <BrokenScreen />
      </ErrorBoundary>,
    );
    await screen.findByText('Something went wrong');
    return context;
  }

  // React logs every error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());
  // MobX disposes the observers of an abandoned render on a timer.
  afterEach(() => clearTimers());

  test('the text is saved', async () => {
    const {projectFs, scenes} = await renderBrokenScreen({
      isStorageFull: false,
    });
    expect(
      await projectFs.read(`Projects/Saga/${scenes[0].filePath}`),
    ).toContain('Ashes');
  });

  test('text that cannot be saved can be shared', async () => {
    const {services} = await renderBrokenScreen({isStorageFull: true});
    await pressButton('Share the text');
    expect(services.systemActions.sharedTexts).toEqual([
      expect.stringContaining('Ashes'),
    ]);
  });
});

test("a choice field reports the value chosen in the system's picker", async () => {
  const {store} = await createTestProject();
  const onChange = jest.fn();
  const options = [
    {value: null, label: 'None'},
    {value: 7, label: 'Seven'},
  ];
  renderWithStore(
    store,
    <ChoiceField
      label="Day"
      options={options}
      value={null}
      onChange={onChange}
    />,
  );

  if (Platform.OS === 'ios') {
    await pressButton('Day: None');
    fireEvent(screen.UNSAFE_getByType('RNCPicker'), 'change', {
      nativeEvent: {newValue: '1', newIndex: 1},
    });
    await pressButton('Done');
    await waitForSheetsToUnmount();
  } else {
    fireEvent(screen.getByLabelText('Day'), 'select', {
      nativeEvent: {position: 1},
    });
  }

  expect(onChange.mock.calls).toEqual([[7]]);
});

test('a screen reader moves a row with an accessibility action', async () => {
  const {store} = await createTestProject();
  const onDrop = jest.fn();
  renderWithStore(
    store,
    <ReorderableList
      data={['Ebb', 'Flood']}
      renderItem={({item, index}) => (
        <DragHandle rowIndex={index} label={item} />
      )}
      onDrop={onDrop}
    />,
  );

  await waitForListLoad();

  fireEvent(
    screen.getByRole('button', {name: 'More for Ebb'}),
    'accessibilityAction',
    {nativeEvent: {actionName: 'moveDown'}},
  );

  expect(onDrop).toHaveBeenCalledWith(
    'Ebb',
    expect.objectContaining({index: 1}),
  );
});

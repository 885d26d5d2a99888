import {fireEvent, render, screen} from '@testing-library/react-native';
import {AppState, DeviceEventEmitter, Platform, Text} from 'react-native';
import {createServices} from '../../src/api/services';

const {appLifecycle, softKeyboard, Menu} = createServices();

test('every app state but active counts as inactive', () => {
  const listener = jest.fn();
  appLifecycle.subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  ['inactive', 'background', 'active'].forEach(emitState);
  expect(listener.mock.calls.flat()).toEqual([false, false, true]);
});

test("the keyboard's visibility follows the events that this platform sends", () => {
  const listener = jest.fn();
  softKeyboard.subscribe(listener);
  const phases = Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did'];
  for (const change of ['Show', 'Hide']) {
    phases.forEach(phase =>
      DeviceEventEmitter.emit(`keyboard${phase}${change}`, {
        endCoordinates: {height: 336},
      }),
    );
  }
  expect(listener.mock.calls.flat()).toEqual([true, false]);
});

test("a hardware keyboard's shortcut bar is not an on-screen keyboard", () => {
  const listener = jest.fn();
  softKeyboard.subscribe(listener);
  const phase = Platform.OS === 'ios' ? 'Will' : 'Did';
  DeviceEventEmitter.emit(`keyboard${phase}Show`, {
    endCoordinates: {height: 69},
  });
  expect(listener.mock.calls).toEqual([[false]]);
});

test('a menu reports the id of the chosen action', () => {
  const onSelect = jest.fn();
  const actions = [
    {id: 'idea', title: 'Idea'},
    {id: 'draft', title: 'Draft'},
  ];
  render(
    <Menu accessibilityLabel="Status" actions={actions} onSelect={onSelect}>
      <Text>Idea</Text>
    </Menu>,
  );
  const menu = screen.getByRole('button', {name: 'Status'});
  fireEvent(menu, 'pressAction', {
    nativeEvent: {event: menu.props.actions[1].id},
  });
  expect(onSelect).toHaveBeenCalledWith('draft');
});

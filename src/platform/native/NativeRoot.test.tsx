import { act, render, screen } from '@testing-library/react-native';
import { AppState, Text } from 'react-native';

import { NativeRoot } from './NativeRoot';

function renderInState(state) {
  AppState.currentState = state;
  render(<NativeRoot renderApp={() => <Text>App</Text>} />);
}

function changeState(state) {
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.lastCall[1](state));
}

it('does not mount the app in a background launch', () => {
  renderInState('background');

  expect(screen.queryByText('App')).toBeNull();
});

it.each(['inactive', 'active'])(
  'mounts the app in a launch with the state %s',
  (state) => {
    renderInState(state);

    expect(screen.getByText('App')).toBeOnTheScreen();
  },
);

it('keeps the app mounted in the background after it has entered the foreground', () => {
  renderInState('background');

  changeState('active');
  changeState('background');

  expect(screen.getByText('App')).toBeOnTheScreen();
});

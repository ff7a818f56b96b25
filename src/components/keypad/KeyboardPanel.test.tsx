import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { renderWithServices } from '../../../test/support/renderWithServices';
import { openTestSession } from '../../../test/support/testApp';
import { KeyboardPanel } from './KeyboardPanel';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const getKey = (name: string) => screen.getByRole('button', { name });
const selectTab = (name: RegExp) => fireEvent.press(screen.getByRole('tab', { name }));

function renderPanel() {
  const app = openTestSession([]);
  const onRender = jest.fn();
  app.stores.editor.getState().dispatch({ type: 'startTyping' });
  renderWithServices(
    <Profiler id="keypad" onRender={onRender}>
      <KeyboardPanel />
    </Profiler>,
    app,
  );
  const getText = () => app.stores.editor.getState().typing?.run.buffer.text;
  return { ...app, onRender, getText };
}

it('types a key with a haptic tick', () => {
  const { services, getText } = renderPanel();
  fireEvent.press(getKey('7'));
  expect(getText()).toBe('7');
  expect(services.haptics.signalSelection).toHaveBeenCalledTimes(1);
});

it('does not render again for a keystroke or for the step that it saves', () => {
  const { onRender } = renderPanel();
  onRender.mockClear();
  fireEvent.press(getKey('7'));
  act(() => jest.advanceTimersByTime(1000));
  expect(onRender).not.toHaveBeenCalled();
});

it('applies Shift to only the first of two letters that are pressed before a render', () => {
  const { getText } = renderPanel();
  selectTab(/Latin/);
  fireEvent.press(screen.getByRole('switch', { name: 'Shift' }));
  const keys = [getKey('Capital A'), getKey('Capital B')];
  act(() => keys.forEach((key) => fireEvent.press(key)));
  expect(getText()?.replaceAll(' ', '')).toBe('Ab');
});

it('returns to the digits after a function key', () => {
  renderPanel();
  selectTab(/functions/);
  fireEvent.press(getKey('Sine'));
  expect(screen.getByRole('tab', { name: /numbers/ })).toBeSelected();
});

it.each([/functions/, /Calculus/, /Matrix/, /Latin/, /Greek/])(
  'keeps the math row on the tab %s',
  (name) => {
    renderPanel();
    selectTab(name);
    expect(getKey('Square root')).toBeOnTheScreen();
  },
);

it('repeats Backspace until it is released', () => {
  const { stores, getText } = renderPanel();
  stores.editor
    .getState()
    .dispatch({ type: 'pressKey', command: { kind: 'text', text: '123456' } });
  fireEvent(getKey('Backspace'), 'longPress');
  act(() => jest.advanceTimersByTime(200));
  fireEvent(getKey('Backspace'), 'pressOut');
  act(() => jest.advanceTimersByTime(1000));
  expect(getText()).toBe('123');
});

it('keeps the math row, the arrows and Done above the system keyboard', () => {
  renderPanel();
  selectTab(/system keyboard/);
  expect(screen.getAllByRole('button')).toHaveLength(12);
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeHardwareKeys } from '../../../test/support/fakeHardwareKeys';
import { renderWithServices } from '../../../test/support/renderWithServices';
import { openTestSession } from '../../../test/support/testApp';
import { createKeyboardService, type HardwareKey } from '../../services/keyboardService';
import { SourceLine } from './SourceLine';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const getSourceField = () => screen.getByLabelText('Source');
const getCaptureField = () => screen.getByTestId('key-capture', { includeHiddenElements: true });

function renderSourceLine(source: string) {
  const nativeModule = createFakeHardwareKeys();
  const app = openTestSession([source], { keyboard: createKeyboardService(nativeModule) });
  renderWithServices(<SourceLine />, app);
  const pressKey = (key: HardwareKey) => act(() => nativeModule.pressKey(key));
  return { ...app.stores, nativeModule, pressKey };
}

function renderSelection(source: string, path: string) {
  const view = renderSourceLine(source);
  act(() => view.editor.getState().dispatch({ type: 'select', selection: { path } }));
  fireEvent(getCaptureField(), 'focus');
  return view;
}

describe('in the formula', () => {
  it('widens the selection with Up', () => {
    const { editor, pressKey } = renderSelection('x + y**2', '1.0');
    pressKey('ArrowUp');
    expect(editor.getState().selection).toEqual({ path: '1' });
  });

  it('narrows the selection with Down', () => {
    const { editor, pressKey } = renderSelection('x + y**2', '1');
    pressKey('ArrowDown');
    expect(editor.getState().selection).toEqual({ path: '1.0' });
  });

  it('keeps a selected leaf with Down', () => {
    const { editor, pressKey } = renderSelection('x + y', '1');
    pressKey('ArrowDown');
    expect(editor.getState().selection).toEqual({ path: '1' });
  });

  it('moves from the numerator to the denominator with Down while typing', () => {
    const { editor, pressKey } = renderSelection('x', '');
    const typeDigit = (text: string) =>
      editor.getState().dispatch({ type: 'pressKey', command: { kind: 'template', text } });
    act(() =>
      editor
        .getState()
        .dispatch({ type: 'pressKey', command: { kind: 'template', text: '{□}/{□}' } }),
    );
    act(() => typeDigit('1'));
    pressKey('ArrowDown');
    act(() => typeDigit('2'));
    expect(getSourceField()).toHaveDisplayValue('1/2');
  });

  it('clears the selection with Escape', () => {
    const { editor, pressKey } = renderSelection('x + y', '1');
    pressKey('Escape');
    expect(editor.getState().selection).toBeNull();
  });

  it('cancels the typing with Escape', () => {
    const { editor, pressKey } = renderSelection('x + y', '1');
    act(() =>
      editor.getState().dispatch({ type: 'pressKey', command: { kind: 'text', text: 'z' } }),
    );
    pressKey('Escape');
    expect(getSourceField()).toHaveDisplayValue('x + y');
  });

  it('releases the keys when another view takes the focus', () => {
    const { nativeModule } = renderSelection('x + y', '1');
    fireEvent(getCaptureField(), 'blur');
    expect(nativeModule.getCapturedKeys()).toEqual([]);
  });
});

describe('in the source line', () => {
  it('cancels the typing with Escape', () => {
    const { pressKey } = renderSourceLine('x');
    fireEvent(getSourceField(), 'focus');
    fireEvent.changeText(getSourceField(), 'x + 1');
    pressKey('Escape');
    expect(getSourceField()).toHaveDisplayValue('x');
  });

  it('leaves the arrows to the field', () => {
    const { nativeModule } = renderSourceLine('x');
    fireEvent(getSourceField(), 'focus');
    expect(nativeModule.getCapturedKeys()).toEqual(['Escape']);
  });
});

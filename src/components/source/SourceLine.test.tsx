import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { renderWithServices } from '../../../test/support/renderWithServices';
import { openTestSession } from '../../../test/support/testApp';
import { CAPTURE_PADDING, INITIAL_CAPTURE } from '../../lib/typing/keyboardCapture';
import { SourceLine } from './SourceLine';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const CENTER = INITIAL_CAPTURE.lengthAfterCursor;
const getField = () => screen.getByLabelText('Source');
const getCaptureField = () => screen.getByTestId('key-capture', { includeHiddenElements: true });

function renderSourceLine(source: string) {
  return renderWithServices(<SourceLine />, openTestSession([source])).stores;
}

function typeInField(text: string): void {
  fireEvent(getField(), 'focus');
  fireEvent.changeText(getField(), text);
}

it('shows canonical source after the return key', () => {
  renderSourceLine('x');
  typeInField('2x^2');
  fireEvent(getField(), 'submitEditing');
  expect(getField()).toHaveDisplayValue('2*x**2');
});

it('undoes the dash that iOS makes of two hyphens', () => {
  renderSourceLine('x');
  typeInField('5-');
  fireEvent.changeText(getField(), '5—');
  expect(getField()).toHaveDisplayValue('5--');
});

it('names the cause and position of a parse error for a screen reader', () => {
  renderSourceLine('x');
  typeInField('x + 1)');
  act(() => jest.advanceTimersByTime(400));
  expect(screen.getByRole('alert')).toHaveAccessibleName(
    'This closing bracket has no opening one, at character 6',
  );
});

it('keeps the run through the blur and focus of a keyboard change', () => {
  renderSourceLine('x');
  typeInField('2x');
  fireEvent(getField(), 'blur');
  fireEvent(getField(), 'focus');
  act(() => jest.advanceTimersByTime(1000));
  expect(getField()).toHaveDisplayValue('2x');
});

it('asks for the system keyboard only in abc mode', () => {
  const { editor } = renderSourceLine('x');
  fireEvent(getField(), 'focus');
  expect(getField()).toHaveProp('showSoftInputOnFocus', false);
  act(() => editor.getState().dispatch({ type: 'setKeyboard', keyboard: 'system' }));
  expect(getField()).toHaveProp('showSoftInputOnFocus', true);
});

it('types over the selection from the text changes of the capture field', () => {
  const { editor } = renderSourceLine('x + y');
  act(() => editor.getState().dispatch({ type: 'select', selection: { path: '1' } }));
  const text = `${CAPTURE_PADDING.slice(0, CENTER)}z${CAPTURE_PADDING.slice(CENTER)}`;
  fireEvent.changeText(getCaptureField(), text);
  expect(getField()).toHaveDisplayValue('x + z');
});

it('moves the selection from the cursor changes of the capture field', () => {
  const { editor } = renderSourceLine('x + y');
  act(() => editor.getState().dispatch({ type: 'select', selection: { path: '1' } }));
  const selection = { start: CENTER - 1, end: CENTER - 1 };
  fireEvent(getCaptureField(), 'selectionChange', { nativeEvent: { selection } });
  expect(editor.getState().selection).toEqual({ path: '0' });
});

it('deletes only the selection when Backspace repeats before the next render', () => {
  const { editor } = renderSourceLine('x + y + z');
  act(() => editor.getState().dispatch({ type: 'select', selection: { path: '1' } }));
  const { onChangeText } = getCaptureField().props;
  act(() => {
    onChangeText(CAPTURE_PADDING.slice(1));
    onChangeText(CAPTURE_PADDING.slice(2));
  });
  expect(getField()).toHaveDisplayValue('x + z');
  expect(editor.getState().typing).toBeNull();
});

it('ignores Enter between the end of a selection and the next render', () => {
  const { editor } = renderSourceLine('x + y');
  act(() => editor.getState().dispatch({ type: 'select', selection: { path: '1' } }));
  const { onSubmitEditing } = getCaptureField().props;
  act(() => {
    editor.getState().dispatch({ type: 'select', selection: null });
    onSubmitEditing();
  });
  expect(editor.getState().mode).toBe('off');
});

if (Platform.OS === 'android') {
  it('returns to the keypad when the back button hides the system keyboard', () => {
    const addListener = jest.spyOn(Keyboard, 'addListener');
    const { editor } = renderSourceLine('x');
    typeInField('x + 1');
    act(() => editor.getState().dispatch({ type: 'setKeyboard', keyboard: 'system' }));
    const handleHide = addListener.mock.lastCall?.[1] as () => void;
    act(() => handleHide());
    expect(editor.getState().keyboard).toBe('keypad');
  });

  it('closes the keypad with the back button instead of leaving', () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const { editor } = renderSourceLine('x');
    typeInField('x + 1');
    const handleBackPress = addEventListener.mock.lastCall?.[1] as () => boolean;
    act(() => expect(handleBackPress()).toBe(true));
    expect(editor.getState().mode).toBe('off');
  });
}

import { createFakeHardwareKeys } from '../../test/support/fakeHardwareKeys';
import { createKeyboardService } from './keyboardService';

function createKeyboard() {
  const nativeModule = createFakeHardwareKeys();
  return { nativeModule, keyboard: createKeyboardService(nativeModule) };
}

it('reports only the keys of its own capture to a listener', () => {
  const { nativeModule, keyboard } = createKeyboard();
  const onKeyDown = jest.fn();
  keyboard.captureKeys(['Escape'], onKeyDown);
  keyboard.captureKeys(['ArrowUp'], jest.fn());
  nativeModule.pressKey('ArrowUp');
  nativeModule.pressKey('Escape');
  expect(onKeyDown.mock.calls).toEqual([['Escape']]);
});

it('returns the keys to the system when the capture ends', () => {
  const { nativeModule, keyboard } = createKeyboard();
  const releaseKeys = keyboard.captureKeys(['Escape'], jest.fn());
  releaseKeys();
  expect(nativeModule.getCapturedKeys()).toEqual([]);
});

it('keeps the keys of a later capture when an earlier one ends', () => {
  const { nativeModule, keyboard } = createKeyboard();
  const releaseKeys = keyboard.captureKeys(['ArrowUp', 'Escape'], jest.fn());
  keyboard.captureKeys(['Escape'], jest.fn());
  releaseKeys();
  expect(nativeModule.getCapturedKeys()).toEqual(['Escape']);
});

it('starts and ends a capture without the native module', () => {
  const releaseKeys = createKeyboardService(null).captureKeys(['Escape'], jest.fn());
  expect(releaseKeys).not.toThrow();
});

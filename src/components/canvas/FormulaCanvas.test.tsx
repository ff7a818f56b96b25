import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import Svg from 'react-native-svg';
import { printSelection } from '../../../test/support/markedSource';
import { renderWithServices } from '../../../test/support/renderWithServices';
import { openTestSession, type TestApp } from '../../../test/support/testApp';
import * as typesetting from '../../lib/typeset/typesetExpression';
import { FormulaCanvas } from './FormulaCanvas';

const PHONE_CANVAS = { width: 390, height: 600 };

function renderCanvas(sources: string[], layout = PHONE_CANVAS): TestApp {
  const app = renderWithServices(<FormulaCanvas onIsolate={jest.fn()} />, openTestSession(sources));
  fireEvent(screen.getByTestId('canvas'), 'layout', { nativeEvent: { layout } });
  return app;
}

function runAccessibilityActions(...actionNames: string[]): void {
  for (const actionName of actionNames) {
    fireEvent(screen.getByTestId('formula'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  }
}

function printEditor({ stores }: TestApp): string {
  const { expression, selection } = stores.editor.getState();
  return printSelection(expression!, selection);
}

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

describe('FormulaCanvas', () => {
  it('selects a tapped part with a haptic signal', () => {
    const app = renderCanvas(['x']);
    const center = { x: PHONE_CANVAS.width / 2, y: PHONE_CANVAS.height * 0.46 };
    act(() =>
      fireGestureHandler(getByGestureTestId('formula-tap'), [{ state: State.END, ...center }]),
    );
    expect(printEditor(app)).toBe('«x»');
    expect(app.services.haptics.signalSelection).toHaveBeenCalledTimes(1);
  });

  it('paints only the part of a long formula that is near the screen', () => {
    renderCanvas(['1234567890'.repeat(500)]);
    const tiles = screen.getByTestId('formula').findAllByType(Svg);
    expect(tiles).toHaveLength(2);
  });

  it('does not typeset again when the selection changes', () => {
    const typeset = jest.spyOn(typesetting, 'typesetExpression');
    renderCanvas(['x', 'x**2 + 6*x + 5']);
    expect(typeset).toHaveBeenCalled();
    typeset.mockClear();
    runAccessibilityActions('increment', 'increment', 'narrow', 'widen');
    expect(typeset).not.toHaveBeenCalled();
  });

  it('offers Isolate inside an equation', () => {
    renderCanvas(['x + 1 = 3']);
    runAccessibilityActions('increment', 'narrow');
    expect(screen.getByRole('button', { name: 'Isolate' })).toBeOnTheScreen();
  });

  it('does not offer Isolate outside an equation', () => {
    renderCanvas(['x + 1']);
    runAccessibilityActions('increment');
    expect(screen.queryByRole('button', { name: 'Isolate' })).toBeNull();
  });

  it('shows the label of the current step', () => {
    renderCanvas(['x', 'y']);
    expect(screen.getByText('Edit')).toBeOnTheScreen();
  });

  it('drops the previous step when the canvas is short', () => {
    renderCanvas(['x', 'y'], { width: 390, height: 150 });
    expect(screen.queryByText('Edit')).toBeNull();
  });
});

describe('FormulaCanvas with a screen reader', () => {
  it('reads the formula as mathematics', () => {
    renderCanvas(['x**2 + 2*x']);
    expect(screen.getByRole('adjustable')).toHaveAccessibleName('x squared plus 2 x');
  });

  it('moves through the parts and announces each', () => {
    const app = renderCanvas(['x**2 + 2*y']);
    runAccessibilityActions('increment', 'increment', 'narrow', 'increment');
    expect(printEditor(app)).toBe('x**2 + 2*«y»');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('y, selected');
  });

  it('acts on the selected part', () => {
    const app = renderCanvas(['x**2 + 2*y']);
    runAccessibilityActions('decrement');
    fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
    expect(printEditor(app)).toBe('x**2');
  });

  it('starts typing on a double tap', () => {
    const { stores } = renderCanvas(['x + y']);
    fireEvent(screen.getByTestId('formula'), 'accessibilityTap');
    expect(stores.typing.getState().mode).toBe('formula');
  });

  it('types at a caret after the selected part', () => {
    const { stores } = renderCanvas(['x + y']);
    runAccessibilityActions('increment', 'insert');
    expect(stores.editor.getState().caret).toEqual({ path: '', index: 1 });
  });

  it('changes the operator before the selected part', () => {
    jest
      .mocked(View.prototype.measureInWindow)
      .mockImplementation((callback) => callback(0, 0, 390, 600));
    const app = renderCanvas(['a + b']);
    runAccessibilityActions('decrement', 'operator');
    fireEvent.press(screen.getByRole('button', { name: 'Multiply' }));
    expect(printEditor(app)).toBe('a*b');
  });
});

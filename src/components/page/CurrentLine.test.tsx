import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import Svg from 'react-native-svg';
import { printSelection } from '../../../test/support/markedSource';
import { renderWithServices } from '../../../test/support/renderWithServices';
import { createDraft, type LineFixture } from '../../../test/support/sessionFixtures';
import { openTestSession, type TestApp } from '../../../test/support/testApp';
import * as typesetting from '../../lib/typeset/typesetExpression';
import { CurrentLine } from './CurrentLine';
import { getPageMetrics } from './pageMetrics';

const METRICS = getPageMetrics(
  { width: 390, height: 600 },
  { isTyping: false, isLandscape: false, hasWalkthrough: false, footerHeight: 0 },
);

function renderLine(lines: LineFixture[]): TestApp {
  return renderWithServices(
    <CurrentLine metrics={METRICS} rowRef={createRef()} cardRef={createRef()} />,
    openTestSession(lines),
  );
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

describe('CurrentLine', () => {
  it('selects a tapped part with a haptic signal', () => {
    const app = renderLine(['x']);
    const center = { x: METRICS.canvas.indent + 10, y: 46 };
    act(() =>
      fireGestureHandler(getByGestureTestId('formula-tap'), [{ state: State.END, ...center }]),
    );
    expect(printEditor(app)).toBe('«x»');
    expect(app.services.haptics.signalSelection).toHaveBeenCalledTimes(1);
  });

  it('paints only the part of a long formula that is near the screen', () => {
    renderLine(['1234567890'.repeat(500)]);
    const tiles = screen.getByTestId('formula').findAllByType(Svg);
    expect(tiles).toHaveLength(2);
  });

  it('does not typeset again when the selection changes', () => {
    const typeset = jest.spyOn(typesetting, 'typesetExpression');
    renderLine(['x', 'x**2 + 6*x + 5']);
    expect(typeset).toHaveBeenCalled();
    typeset.mockClear();
    runAccessibilityActions('increment', 'increment', 'narrow', 'widen');
    expect(typeset).not.toHaveBeenCalled();
  });

  it('offers Isolate inside an equation', () => {
    renderLine(['x + 1 = 3']);
    runAccessibilityActions('increment', 'narrow');
    expect(screen.getByRole('button', { name: 'Isolate' })).toBeOnTheScreen();
  });

  it('does not offer Isolate outside an equation', () => {
    renderLine(['x + 1']);
    runAccessibilityActions('increment');
    expect(screen.queryByRole('button', { name: 'Isolate' })).toBeNull();
  });

  it('shows the label of an operation', () => {
    const operation = { name: 'factor', claimsEquivalence: true };
    renderLine(['2*x + 2', createDraft('2*(x + 1)', { label: 'Factor', operation })]);
    expect(screen.getByText('Factor')).toBeOnTheScreen();
  });

  it('shows no label on a typed line', () => {
    renderLine(['x', createDraft('y', { label: 'Edit' })]);
    expect(screen.queryByText('Edit')).toBeNull();
  });

  it('draws an equals sign before a line that continues an expression', () => {
    renderLine(['x + x', '2*x']);
    expect(screen.getByTestId('equals-sign')).toBeOnTheScreen();
  });

  it('draws no equals sign before an equation', () => {
    renderLine(['2*x = 4', 'x = 2']);
    expect(screen.queryByTestId('equals-sign')).toBeNull();
  });
});

describe('CurrentLine with a screen reader', () => {
  it('reads the formula as mathematics', () => {
    renderLine(['x**2 + 2*x']);
    expect(screen.getByRole('adjustable')).toHaveAccessibleName('x squared plus 2 x');
  });

  it('moves through the parts and announces each', () => {
    const app = renderLine(['x**2 + 2*y']);
    runAccessibilityActions('increment', 'increment', 'narrow', 'increment');
    expect(printEditor(app)).toBe('x**2 + 2*«y»');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('y, selected');
  });

  it('acts on the selected part', () => {
    const app = renderLine(['x**2 + 2*y']);
    runAccessibilityActions('decrement');
    fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
    expect(printEditor(app)).toBe('x**2');
  });

  it('starts typing on a double tap', () => {
    const { stores } = renderLine(['x + y']);
    fireEvent(screen.getByTestId('formula'), 'accessibilityTap');
    expect(stores.editor.getState().mode).toBe('formula');
  });

  it('types at a caret after the selected part', () => {
    const { stores } = renderLine(['x + y']);
    runAccessibilityActions('increment', 'insert');
    expect(stores.editor.getState().caret).toEqual({ path: '', index: 1 });
  });

  it('changes the operator before the selected part', () => {
    jest
      .mocked(View.prototype.measureInWindow)
      .mockImplementation((callback) => callback(0, 0, 390, 600));
    const app = renderLine(['a + b']);
    runAccessibilityActions('decrement', 'operator');
    fireEvent.press(screen.getByRole('button', { name: 'Multiply' }));
    expect(printEditor(app)).toBe('a*b');
  });
});

import { act, render } from '@testing-library/react-native';

import { parseSource } from '../../lib/expression/parseSource';
import { typesetExpression } from '../../lib/typeset/typesetExpression';
import { FormulaTransition } from './FormulaTransition';

const fromExpression = parseSource('x + y');
const toExpression = parseSource('x + 2*z');

function renderTransition(onEnd: () => void) {
  return render(
    <FormulaTransition
      from={{ layout: typesetExpression(fromExpression), fontSize: 34 }}
      to={{ layout: typesetExpression(toExpression), fontSize: 34 }}
      fromExpression={fromExpression}
      toExpression={toExpression}
      duration={400}
      onEnd={onEnd}
    />,
  );
}

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('calls onEnd once the duration has passed', async () => {
  const onEnd = jest.fn();
  renderTransition(onEnd);
  await advanceTime(300);
  expect(onEnd).not.toHaveBeenCalled();
  await advanceTime(200);
  expect(onEnd).toHaveBeenCalledTimes(1);
});

it('does not call onEnd after it unmounts', async () => {
  const onEnd = jest.fn();
  renderTransition(onEnd).unmount();
  await advanceTime(500);
  expect(onEnd).not.toHaveBeenCalled();
});

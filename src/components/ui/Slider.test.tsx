import { fireEvent, render, screen } from '@testing-library/react-native';
import { Slider } from './Slider';

function adjustSlider(...actionNames: string[]) {
  const onChange = jest.fn();
  const range = { minimum: 0, maximum: 2, step: 0.5 };
  render(<Slider label="Speed" valueText="1" initialValue={1} {...range} onChange={onChange} />);
  for (const actionName of actionNames) {
    fireEvent(screen.getByRole('adjustable', { name: 'Speed' }), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  }
  return onChange.mock.calls.flat();
}

it('moves by one step for each swipe of a screen reader', () => {
  expect(adjustSlider('increment', 'decrement', 'decrement')).toEqual([1.5, 1, 0.5]);
});

it('stops at its maximum', () => {
  expect(adjustSlider('increment', 'increment', 'increment')).toEqual([1.5, 2, 2]);
});

import { act, screen } from '@testing-library/react-native';
import { renderWithServices } from '../../../test/support/renderWithServices';
import { Overlay } from './Overlay';
import { Text } from './Text';

function Overlays({ visibleName }: { visibleName: string }) {
  return ['first', 'second'].map((name) => (
    <Overlay key={name} isVisible={name === visibleName} onClose={jest.fn()} animation="fade">
      <Text>{name}</Text>
    </Overlay>
  ));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('Overlay', () => {
  it('presents a sibling only after the previous overlay has closed', async () => {
    renderWithServices(<Overlays visibleName="first" />);
    await act(() => jest.advanceTimersByTimeAsync(1000));

    screen.rerender(<Overlays visibleName="second" />);
    expect(screen.queryByText('second')).toBeNull();
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(screen.getByText('second')).toBeOnTheScreen();
  });
});

import { screen, within } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';
import { renderWithServices } from '../../../test/support/renderWithServices';
import { SheetHeader } from './SheetHeader';
import { SheetPanel } from './SheetPanel';
import { Text } from './Text';

const PORTRAIT = { width: 390, height: 844, scale: 3, fontScale: 1 };
const LANDSCAPE = { ...PORTRAIT, width: 844, height: 390 };

function renderPanel(window: typeof PORTRAIT) {
  Dimensions.set({ window });
  renderWithServices(
    <SheetPanel
      title="Integrate"
      action={{ label: 'Apply', onPress: jest.fn() }}
      status={<Text>Failed</Text>}
      onClose={jest.fn()}
    >
      <Text>Fields</Text>
    </SheetPanel>,
  );
}

it.each([
  ['portrait', PORTRAIT],
  ['landscape', LANDSCAPE],
])('keeps the action and its status out of the scrolling content in %s', (_name, window) => {
  renderPanel(window);

  expect(screen.getAllByText(/Apply|Failed/)).toHaveLength(2);
  expect(within(screen.UNSAFE_getByType(ScrollView)).queryByText(/Apply|Failed/)).toBeNull();
});

it('puts the action in the header on a phone in landscape', () => {
  renderPanel(LANDSCAPE);

  const header = within(screen.UNSAFE_getByType(SheetHeader));
  expect(header.getByRole('button', { name: 'Apply' })).toBeOnTheScreen();
});

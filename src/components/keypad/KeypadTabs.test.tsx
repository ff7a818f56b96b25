import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderWithServices } from '../../../test/support/renderWithServices';
import { KeypadTabs, type KeyboardTab } from './KeypadTabs';

const TABS = [
  'numbers',
  'functions',
  'calculus',
  'matrix',
  'units',
  'latin',
  'greek',
  'system',
] as const;

function renderTabs(width: number, selectedTab: KeyboardTab) {
  Dimensions.set({ window: { width, height: 640, scale: 2, fontScale: 1 } });
  const onSelect = jest.fn();
  renderWithServices(<KeypadTabs tabs={TABS} selectedTab={selectedTab} onSelect={onSelect} />);
  return onSelect;
}

it.each([
  [320, 7],
  [360, 8],
])('fits a window of %i pt with %i tabs of 44 pt', (width, tabCount) => {
  renderTabs(width, 'numbers');

  expect(screen.getAllByRole('tab')).toHaveLength(tabCount);
});

it.each([
  ['numbers', 'latin'],
  ['latin', 'greek'],
  ['greek', 'latin'],
] as const)('goes from %s to %s when the shared letter tab is pressed', (selectedTab, expected) => {
  const onSelect = renderTabs(320, selectedTab);

  fireEvent.press(screen.getByRole('tab', { name: /letters/ }));

  expect(onSelect).toHaveBeenCalledWith(expected);
});

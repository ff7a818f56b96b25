import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { parseSource } from '../../lib/expression/parseSource';
import { speakExpression } from '../../lib/speech/speakExpression';
import type { HighlightTone } from '../../lib/typeset/highlights';
import { lightColors } from '../ui/tokens';
import { Formula } from './Formula';

const WIDE_MATRIX = `Matrix([[${'10, '.repeat(20)}1]])`;

function listPathProps() {
  return screen.UNSAFE_getAllByType(Path).map((path) => path.props);
}

function renderHighlighted(tone: HighlightTone) {
  render(<Formula source="x + 1" fontSize={24} highlights={[{ region: { path: '0' }, tone }]} />);
}

it('is one image named by its spoken form', () => {
  render(<Formula source="x**2 + 1" fontSize={24} />);
  expect(screen.getByRole('img', { name: speakExpression(parseSource('x**2 + 1')) })).toBeTruthy();
});

it('draws all plain glyphs as one path', () => {
  render(<Formula source="x**2 + 2*x + 1" fontSize={24} />);
  expect(listPathProps()).toHaveLength(1);
});

it('draws a selection as an outlined fill behind accent glyphs', () => {
  renderHighlighted('selected');
  expect(listPathProps()).toMatchObject([
    { fill: lightColors.accentBackground, stroke: lightColors.accent },
    { fill: lightColors.text },
    { fill: lightColors.accent },
  ]);
});

it('gives a removed part a dashed outline', () => {
  renderHighlighted('removed');
  expect(listPathProps()[0]?.strokeDasharray).toHaveLength(2);
});

it('scrolls a formula that cannot wrap', () => {
  render(<Formula source={WIDE_MATRIX} fontSize={24} maxWidth={200} />);
  expect(screen.UNSAFE_getByType(ScrollView).props.horizontal).toBe(true);
});

it('refits when its parent turns out to be narrower', () => {
  render(<Formula source={`${'x + '.repeat(12)}1`} fontSize={24} />);
  fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width: 150 } } });
  expect(screen.UNSAFE_getByType(Svg).props.width).toBeLessThan(170);
});

it('shows unreadable source as text', () => {
  render(<Formula source="x +* (" fontSize={24} />);
  expect(screen.getByText('x +* (')).toBeTruthy();
});

it('shows the start of a very long formula as text', () => {
  render(<Formula source={'9'.repeat(45_000)} fontSize={24} />);
  expect(screen.getByText(/^9{5000}$/)).toBeTruthy();
});

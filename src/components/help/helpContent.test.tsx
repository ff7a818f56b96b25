import { parseInput } from '../../lib/input/parseInput';
import { INPUT_EXAMPLES } from './helpContent';

it.each(INPUT_EXAMPLES)('the Help example %s parses', (text) => {
  expect(parseInput(text, new Set()).ok).toBe(true);
});

import { parseKeys } from '../../../test/support/typingFixtures';
import { createFieldRun, readFieldRun } from './fieldRun';
import { applyKey } from './typingRun';

function typeInField(value: string, keys: string) {
  return readFieldRun(parseKeys(keys).reduce(applyKey, createFieldRun(value, {})));
}

it.each([
  ['', 'b / 2 a', 'b/(2*a)'],
  ['x + 1', '7', '7'],
  ['x + 1', 'Squared', '(x + 1)**2'],
  ['(b/(2*a))**2', '→ + 1', '(b/(2*a))**2 + 1'],
  ['7', '⌫', ''],
  ['', 'x , y', 'x, y'],
  ['', '( x , y )', '(x, y)'],
  ['x, y', '→ , z', 'x, y, z'],
  ['', '1 / 2 → )', '1/2)'],
  ['1/2)', '→ ⌫', '1/2'],
])('changes %j with the keys %s to %j', (value, keys, expectedText) => {
  expect(typeInField(value, keys).text).toBe(expectedText);
});

it('keeps a name of the formula as one name', () => {
  expect(readFieldRun(createFieldRun('ab', { knownNames: ['ab'] })).text).toBe('ab');
});

it('says why its text is no formula', () => {
  expect(typeInField('', 'x + × 2').errorMessage).toBe('This × has nothing on its left');
});

import { redirectSystemPath } from './redirectSystemPath';

it.each([
  ['content://downloads/42', true, '/'],
  ['file:///Inbox/a.termwise', false, null],
  ['termwise://help', false, 'termwise://help'],
])('sends %s, with initial %s, to %s', (path, initial, expectedPath) => {
  expect(redirectSystemPath({ path, initial })).toBe(expectedPath);
});

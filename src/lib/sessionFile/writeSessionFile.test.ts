import { encodeText, writeRecords } from '../../../test/support/sessionFiles';
import { CHANGE_CONTEXT, createSnapshot } from '../../../test/support/sessionFixtures';
import type { Step } from '../document/document';
import { createRecord } from '../document/sessionRecord';
import { getStep } from '../document/step';
import { putStep } from '../document/stepChanges';
import { readSessionFile } from './readSessionFile';
import { createSessionEntry, writeSessionFile } from './writeSessionFile';

function createRecordWith(fields: Partial<Step>) {
  const snapshot = createSnapshot(['x', 'y']);
  const step = { ...getStep(snapshot.document, 1), ...fields };
  return createRecord('Homework', putStep(snapshot, 1, step), CHANGE_CONTEXT);
}

it('writes a damaged step as an unreadable one, so that the file opens', () => {
  const text = writeRecords([createRecordWith({ source: 'x +* ?' })]);

  const [record] = readSessionFile(encodeText(text));

  expect(record?.document.steps.map(({ source }) => source)).toEqual(['0', '# x +* ?', 'y']);
});

it('refuses a session that the reader would refuse', () => {
  expect(() => createSessionEntry(createRecordWith({ note: 'x'.repeat(10_001) }))).toThrow(
    '“Homework” can’t go into a file: “note” of step 1 is longer than 10,000 characters.',
  );
});

it('counts bytes, not characters, against the size limit', () => {
  const entry = createSessionEntry(createRecordWith({ note: '数'.repeat(10_000) }));

  expect(() => writeSessionFile(Array(1000).fill(entry))).toThrow('too much for one file');
});

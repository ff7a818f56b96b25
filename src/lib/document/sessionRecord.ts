import type { LineComparison } from '../checks/comparison';
import type { Caret } from '../edits/caret';
import type { Selection } from '../edits/selection';
import type { Document, Snapshot, Step } from './document';
import { findQuestion } from './question';
import { countLines, createStartStep, type ChangeContext } from './step';

export const MIN_SECONDS_PER_STEP = 0.5;
export const MAX_SECONDS_PER_STEP = 10;
const DEFAULT_SECONDS_PER_STEP = 2;

export interface Session {
  readonly id: string;
  readonly title: string;
  /** True until the user gives a title. Meanwhile `title` follows the session's question. */
  readonly isUntitled: boolean;
  readonly createdAt: string;
  readonly updatedAt: string;
  readonly slideshowSecondsPerStep: number;
}

/** A position in the formula whose canonical source is `source`. */
export interface TextLocation {
  readonly source: string;
  readonly target:
    | { readonly kind: 'selection'; readonly selection: Selection }
    | { readonly kind: 'caret'; readonly caret: Caret };
}

/** A typing run that had not ended when the session was saved. */
export interface StoredTyping {
  readonly text: string;
  /** Null if `text` stands for the whole formula. */
  readonly location: TextLocation | null;
  /** True if the run added the current step. */
  readonly hasAddedStep: boolean;
  /** `replace` rewrites `baseStep` in place, and `append` adds a step below it. */
  readonly placement: 'append' | 'replace';
  /** The step that was current when the run started, as it was then. */
  readonly baseStep: Step;
}

/** Everything that is stored for one session. */
export interface SessionRecord extends Snapshot {
  readonly session: Session;
  readonly typing: StoredTyping | null;
  /** The steps of an edit that awaits the user's confirmation. */
  readonly pendingSteps: readonly Step[];
  /** A cache of the checker's results, by the content that they depend on. */
  readonly comparisons: ReadonlyMap<string, LineComparison>;
}

/** A row of the Sessions list. */
export interface SessionSummary extends Pick<Session, 'id' | 'title' | 'updatedAt'> {
  readonly lineCount: number;
  /** Empty on a blank page. */
  readonly questionSource: string;
}

export function createBlankSnapshot(context: ChangeContext, isPractice = false): Snapshot {
  const steps = [createStartStep(context)];
  const document: Document = { steps, symbols: [], angleUnit: 'radians', isPractice };
  return { document, currentIndex: 0 };
}

export function createRecord(
  title: string,
  { document, currentIndex }: Snapshot,
  { timestamp, createId }: ChangeContext,
): SessionRecord {
  const session: Session = {
    id: createId(),
    title,
    isUntitled: false,
    createdAt: timestamp,
    updatedAt: timestamp,
    slideshowSecondsPerStep: DEFAULT_SECONDS_PER_STEP,
  };
  return {
    session,
    document,
    currentIndex,
    typing: null,
    pendingSteps: [],
    comparisons: new Map(),
  };
}

export function copyRecord(
  record: SessionRecord,
  title: string,
  context: ChangeContext,
): SessionRecord {
  const steps = record.document.steps.map((step) => ({ ...step, id: context.createId() }));
  const copy = createRecord(title, { ...record, document: { ...record.document, steps } }, context);
  const { slideshowSecondsPerStep } = record.session;
  return { ...updateSession(copy, { slideshowSecondsPerStep }), comparisons: record.comparisons };
}

export function updateSession(record: SessionRecord, fields: Partial<Session>): SessionRecord {
  return { ...record, session: { ...record.session, ...fields } };
}

export function summarizeRecord({ session, document }: SessionRecord): SessionSummary {
  return {
    id: session.id,
    title: session.title,
    updatedAt: session.updatedAt,
    lineCount: countLines(document),
    questionSource: findQuestion(document)?.source ?? '',
  };
}

import type { CheckResult } from '../checks/checkProtocol';
import type { Caret } from '../edits/caret';
import type { Selection } from '../edits/selection';
import type { Snapshot, Step } from './document';

export interface Session {
  readonly id: string;
  readonly title: string;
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
  /** The current step as it was before the run, if the run rewrites it in place. */
  readonly replacedStep: Step | null;
}

/** Everything that is stored for one session. */
export interface SessionRecord extends Snapshot {
  readonly session: Session;
  readonly typing: StoredTyping | null;
  /** The steps of an edit that awaits the user's confirmation. */
  readonly pendingSteps: readonly Step[];
  /** A cache of the checker's results, by the content that they depend on. */
  readonly comparisons: ReadonlyMap<string, CheckResult>;
}

import type { ReactElement } from 'react';
import { getProblemAt } from '../../lib/document/problems';
import { getVisibleLabel } from '../../lib/page/lineText';
import { useDispatch, useEditorStore } from '../app/AppContext';
import { TextDialog } from './TextDialog';
import { useSheetAction } from './useSheetAction';

const MAX_NOTE_LENGTH = 2000;
const MAX_HEADING_LENGTH = 200;

/** The dialogs for the current line's note and label, and for its problem's title. */
export function PageTextDialogs(): ReactElement {
  const dispatch = useDispatch();
  const closeWith = useSheetAction();
  const sheet = useEditorStore((state) => state.sheet);
  const stepId = useEditorStore(({ line }) => line.step.id);
  const note = useEditorStore(({ line }) => line.step.note);
  const label = useEditorStore(({ line }) => getVisibleLabel(line));
  const title = useEditorStore(({ document, line }) => getProblemAt(document, line.index).title);
  const closeSheet = (): boolean => dispatch({ type: 'closeSheet' });
  return (
    <>
      <TextDialog
        isVisible={sheet === 'note'}
        title="Note"
        initialText={note ?? ''}
        placeholder="What happens in this line?"
        maxLength={MAX_NOTE_LENGTH}
        isMultiline
        onSave={(text) => closeWith({ type: 'setNote', stepId, text })}
        onCancel={closeSheet}
      />
      <TextDialog
        isVisible={sheet === 'label'}
        title="Label"
        initialText={label ?? ''}
        placeholder="Subtract 3 from both sides"
        maxLength={MAX_HEADING_LENGTH}
        onSave={(text) => closeWith({ type: 'setLabel', stepId, text })}
        onCancel={closeSheet}
      />
      <TextDialog
        isVisible={sheet === 'problemTitle'}
        title="Problem title"
        initialText={title ?? ''}
        placeholder="Solve for x"
        maxLength={MAX_HEADING_LENGTH}
        onSave={(text) => closeWith({ type: 'setProblemTitle', stepId, text })}
        onCancel={closeSheet}
      />
    </>
  );
}

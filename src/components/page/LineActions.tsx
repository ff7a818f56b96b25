import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getProblemAt } from '../../lib/document/problems';
import { hasPlaceholder } from '../../lib/expression/symbols';
import { getOpenWalkthrough, hasStepsToReveal } from '../../services/store/editor/walkthrough';
import type { EditorState } from '../../services/store/editorStore';
import { HINT_TASK } from '../../services/workedSteps/walkthroughTasks';
import { useDispatch, useEditorStore, useStores } from '../app/AppContext';
import { PillButton } from '../ui/PillButton';
import { spacing } from '../ui/tokens';
import { useAnnouncement } from '../ui/useAnnouncement';

/** In a narrower window, or with larger text, the buttons fit one row only without their icons. */
const MIN_ICON_WINDOW_WIDTH = 384;

function isAtSolvedAnswer(state: EditorState): boolean {
  if (hasStepsToReveal(state)) return false;
  const { page, document, currentIndex } = state;
  const problem = getProblemAt(document, currentIndex);
  return currentIndex === problem.endIndex - 1 && page.isSolved(problem);
}

function canHint(state: EditorState): boolean {
  const { expression, currentIndex } = state;
  const hasFormula = currentIndex > 0 && expression !== null && !hasPlaceholder(expression);
  return hasFormula && expression.kind !== 'definition' && getOpenWalkthrough(state) === null;
}

/** The ways on from the current line, under its card. */
export function LineActions(): ReactElement {
  const dispatch = useDispatch();
  const { algebra } = useStores();
  const { width, fontScale } = useWindowDimensions();
  const isSolved = useEditorStore(isAtSolvedAnswer);
  const hasHint = useEditorStore(canHint) && !isSolved;
  const hasIcons = width / fontScale >= MIN_ICON_WINDOW_WIDTH;
  useAnnouncement(isSolved ? 'Solved' : null);
  return (
    <View style={styles.actions}>
      <PillButton
        label="Next line"
        icon={hasIcons ? CornerDownLeft : undefined}
        isMain={!isSolved}
        onPress={() => dispatch({ type: 'nextLine' })}
      />
      <PillButton
        label="New problem"
        icon={hasIcons ? Plus : undefined}
        isMain={isSolved}
        onPress={() => dispatch({ type: 'newProblem' })}
      />
      {hasHint && (
        <PillButton
          label="Hint"
          icon={hasIcons ? Lightbulb : undefined}
          onPress={() => void algebra.getState().runTask(HINT_TASK)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingVertical: spacing.xs },
});

import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Line } from '../../lib/page/line';
import { getVisibleLabel } from '../../lib/page/lineText';
import { getStep, isEmptyStep } from '../../lib/document/step';
import type { EditorData } from '../../services/store/editor/editorState';
import { getFollowedHint } from '../../services/store/editor/walkthrough';
import { useDispatch, useEditorStore } from '../app/AppContext';
import { VerdictBadge } from '../checks/VerdictBadge';
import { MathText } from '../formula/MathText';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { sizes, spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { useTheme } from '../ui/useTheme';
import { CANVAS_INDENT } from './pageMetrics';

interface CurrentLineHeaderProps {
  line: Line;
  zoomChip: ReactNode;
}

/** Says where the typed text goes. Null unless it starts the page, fills an empty line or corrects one. */
function getTypingCaption({ typing, mode, currentIndex }: EditorData): string | null {
  if (mode !== 'off' && currentIndex === 0) return 'Type a formula';
  if (typing?.placement !== 'replace') return null;
  const step = getStep(typing.base.document, typing.base.currentIndex);
  if (!isEmptyStep(step)) return 'Correcting this line';
  if (step.heading?.kind === 'definitions') return 'Define a name, such as $g := 9.81$';
  return step.heading ? 'First line' : 'Next line';
}

function NewProblemButton(): ReactElement {
  const { colors } = useTheme();
  const dispatch = useDispatch();
  return (
    <Touchable
      aria-label="New problem"
      onPress={() => dispatch({ type: 'newProblem' })}
      style={styles.button}
    >
      <Plus size={sizes.smallIcon} color={colors.textMuted} />
      <Text variant="captionStrong" color="textMuted">
        New problem
      </Text>
    </Touchable>
  );
}

/** The top of the current line's card. A line is not judged while it is being typed. */
export function CurrentLineHeader({ line, zoomChip }: CurrentLineHeaderProps): ReactElement {
  const dispatch = useDispatch();
  const isTyping = useEditorStore((state) => state.mode !== 'off');
  const hasPreview = useEditorStore((state) => state.typing !== null);
  const typingCaption = useEditorStore(getTypingCaption);
  const hint = useEditorStore(getFollowedHint);
  const label = hint ?? typingCaption ?? getVisibleLabel(line);
  const hasFormula = line.index > 0 && !isEmptyStep(line.step);

  return (
    <View style={styles.header}>
      <View style={styles.label}>
        {label && <MathText text={label} variant="caption" color={hint ? 'accent' : 'textMuted'} />}
      </View>
      {zoomChip}
      {isTyping && (line.above || hasFormula) && <NewProblemButton />}
      {!isTyping && !hasPreview && (
        <View style={label ? styles.sharedVerdict : styles.verdict}>
          <VerdictBadge
            verdict={line.verdict}
            onPress={() => dispatch({ type: 'openSheet', sheet: 'verdict' })}
          />
        </View>
      )}
      <IconButton
        icon={Ellipsis}
        iconSize={sizes.smallIcon + spacing.xxs}
        label="Line options"
        color="textMuted"
        disabled={!hasFormula}
        onPress={() => dispatch({ type: 'openSheet', sheet: 'lineOptions' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: CANVAS_INDENT,
    // The buttons' touch targets reach into the canvas's padding.
    marginBottom: -spacing.sm,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  label: { flex: 1, paddingVertical: spacing.sm, paddingRight: spacing.sm, pointerEvents: 'none' },
  verdict: { flexShrink: 1 },
  sharedVerdict: { maxWidth: '55%' },
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
  },
});

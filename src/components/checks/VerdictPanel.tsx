import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Line } from '../../lib/page/line';
import { getEvidence } from '../../lib/page/mistakeHighlights';
import { getVerdictText } from '../../lib/page/verdictText';
import { MathText } from '../formula/MathText';
import { useSheetAction } from '../page/useSheetAction';
import { Button } from '../ui/Button';
import { SheetPanel } from '../ui/SheetPanel';
import { spacing } from '../ui/tokens';
import { EvidenceTable } from './EvidenceTable';

interface VerdictPanelProps {
  line: Line;
  onClose: () => void;
}

function findMistake(line: Line): Line | null {
  let candidate: Line | null = line;
  while (candidate && candidate.verdict?.status !== 'differs') candidate = candidate.above;
  return candidate;
}

interface DifferenceActionsProps {
  stepId: string;
  /** Null if no correction is known, or it is already shown. */
  onShowCorrection: (() => void) | null;
}

/** Correcting a line that differs, and the three ways out if it is not a mistake. */
function DifferenceActions({ stepId, onShowCorrection }: DifferenceActionsProps): ReactElement {
  const closeWith = useSheetAction();
  return (
    <View style={styles.actions}>
      <Button
        label="Correct this line"
        icon={Pencil}
        onPress={() => closeWith({ type: 'correctLine' })}
      />
      {onShowCorrection && (
        <Button label="Show the correction" variant="tinted" onPress={onShowCorrection} />
      )}
      <View style={styles.links}>
        <Button
          label="I meant to change it"
          variant="link"
          onPress={() => closeWith({ type: 'markIntentional', stepId, isIntentional: true })}
        />
        <Button
          label="Replace the line above"
          variant="link"
          onPress={() => closeWith({ type: 'replaceLineAbove', stepId })}
        />
        <Button
          label="It’s a new problem"
          variant="link"
          onPress={() => closeWith({ type: 'startProblemAt', stepId })}
        />
      </View>
    </View>
  );
}

/** Explains the verdict on `line`, and offers what can be done about it. */
export function VerdictPanel({ line, onClose }: VerdictPanelProps): ReactElement {
  const closeWith = useSheetAction();
  const { verdict, above, step } = line;
  const text = getVerdictText(verdict);
  const [showsCorrection, setShowsCorrection] = useState(false);
  const evidence = getEvidence(verdict);
  const mistake = verdict?.status === 'followsMistake' ? findMistake(line) : null;
  return (
    <SheetPanel title={text?.title ?? 'This line'} onClose={onClose}>
      <View style={styles.content}>
        <MathText text={text?.explanation ?? 'It is being checked.'} />
        {evidence && above && (
          <EvidenceTable
            line={line}
            above={above}
            evidence={evidence}
            showsCorrection={showsCorrection}
          />
        )}
        {verdict?.status === 'differs' && (
          <DifferenceActions
            stepId={step.id}
            onShowCorrection={
              evidence?.wrongPart && !showsCorrection ? () => setShowsCorrection(true) : null
            }
          />
        )}
        {mistake && (
          <Button
            label="Go to the mistake"
            onPress={() => closeWith({ type: 'goToStep', stepId: mistake.step.id })}
          />
        )}
        {step.isIntentionalChange && (
          <Button
            label="Check it against the line above"
            variant="tinted"
            onPress={() =>
              closeWith({ type: 'markIntentional', stepId: step.id, isIntentional: false })
            }
          />
        )}
      </View>
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  actions: { gap: spacing.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});

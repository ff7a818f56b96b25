import { speakMathText } from '../../lib/mathText/mathText';
import { getStepLabel } from '../../lib/page/lineText';
import { getVerdictText } from '../../lib/page/verdictText';
import { speakExpression } from '../../lib/speech/speakExpression';
import { useEditorStore } from '../app/AppContext';
import { useAnnouncement } from '../ui/useAnnouncement';

/** Speaks each new current line, and the warning if its check fails. Keystrokes stay silent. */
export function useStepAnnouncement(): void {
  const expression = useEditorStore((state) => (state.mode === 'off' ? state.expression : null));
  const label = useEditorStore(({ line }) => getStepLabel(line.step));
  // After Next line, the line that has just been written is the one above.
  const verdict = useEditorStore(({ mode, line }) => (mode === 'off' ? line : line.above)?.verdict);
  const verdictText = getVerdictText(verdict ?? null);
  useAnnouncement(expression && `${speakMathText(label)}: ${speakExpression(expression)}`);
  useAnnouncement(verdictText?.mark === 'warning' ? verdictText.label : null);
}

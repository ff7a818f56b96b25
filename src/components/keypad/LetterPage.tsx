import ArrowBigUp from 'lucide-react-native/icons/arrow-big-up';
import { useRef, useState, type ReactElement } from 'react';
import { sizes } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';
import { KeyButton } from './KeyButton';
import type { KeyDefinition } from './keyDefinition';
import { KeyGrid } from './KeyGrid';
import { useKeypadMetrics } from './keypadMetrics';
import { MathKey } from './MathKey';

interface LetterPageProps {
  listKeys: (isShifted: boolean) => KeyDefinition[];
  doneKey: ReactElement;
  onPress: (definition: KeyDefinition) => void;
}

/** An alphabet with a Shift key that applies to the next letter. */
export function LetterPage({ listKeys, doneKey, onPress }: LetterPageProps): ReactElement {
  const { colors } = useTheme();
  const { rowCount } = useKeypadMetrics();
  const [isShifted, setIsShifted] = useState(false);
  // Concurrent touches press several keys before the next render.
  const isShiftedRef = useRef(false);

  function setShift(isOn: boolean): void {
    isShiftedRef.current = isOn;
    setIsShifted(isOn);
  }

  function pressLetter(index: number): void {
    const definition = listKeys(isShiftedRef.current)[index];
    setShift(false);
    if (definition) onPress(definition);
  }

  const letterKeys = listKeys(isShifted).map((definition, index) => (
    <MathKey key={index} definition={definition} onPress={() => pressLetter(index)} />
  ));
  const shiftKey = (
    <KeyButton
      key="shift"
      label="Shift"
      role="switch"
      aria-checked={isShifted}
      tone={isShifted ? 'accent' : 'plain'}
      onPress={() => setShift(!isShiftedRef.current)}
    >
      <ArrowBigUp size={sizes.icon} color={isShifted ? colors.onAccent : colors.text} />
    </KeyButton>
  );
  return <KeyGrid keys={[...letterKeys, shiftKey, doneKey]} rowCount={rowCount} />;
}

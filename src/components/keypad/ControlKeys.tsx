import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Delete from 'lucide-react-native/icons/delete';
import { useEffect, useRef, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { KeyCommand } from '../../lib/typing/keyCommand';
import type { IconComponent } from '../ui/icon';
import { sizes } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';
import { KeyButton } from './KeyButton';
import { KeyGrid } from './KeyGrid';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 90;

interface RepeatingKeyProps {
  label: string;
  icon: IconComponent;
  onPress: () => void;
}

function RepeatingKey({ label, icon: Icon, onPress }: RepeatingKeyProps): ReactElement {
  const { colors } = useTheme();
  const press = useLatestCallback(onPress);
  const repeatTimer = useRef<ReturnType<typeof setInterval>>(undefined);
  useEffect(() => () => clearInterval(repeatTimer.current), []);

  function startRepeating(): void {
    onPress();
    repeatTimer.current = setInterval(press, REPEAT_INTERVAL_MS);
  }

  // A second touch presses the held key, which must then stop repeating.
  function handlePress(): void {
    clearInterval(repeatTimer.current);
    onPress();
  }

  return (
    <KeyButton
      label={label}
      tone="control"
      delayLongPress={REPEAT_DELAY_MS}
      onPress={handlePress}
      onLongPress={startRepeating}
      onPressOut={() => clearInterval(repeatTimer.current)}
    >
      <Icon size={sizes.icon} color={colors.text} />
    </KeyButton>
  );
}

export function DoneKey({ onPress }: { onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <KeyButton label="Done" tone="control" onPress={onPress}>
      <Check size={sizes.icon} color={colors.text} />
    </KeyButton>
  );
}

interface ControlKeysProps {
  /** `row` stands above the system keyboard, which has its own Backspace and Enter. */
  shape: 'column' | 'square' | 'row';
  /** The accessible name of ↵. */
  enterLabel: string;
  onKey: (command: KeyCommand) => void;
  onDone: () => void;
  onEnter: () => void;
}

export function ControlKeys({
  shape,
  enterLabel,
  onKey,
  onDone,
  onEnter,
}: ControlKeysProps): ReactElement {
  const { colors } = useTheme();
  const backspace = (
    <RepeatingKey
      key="backspace"
      label="Backspace"
      icon={Delete}
      onPress={() => onKey({ kind: 'backspace' })}
    />
  );
  const arrows = (['left', 'right'] as const).map((direction) => (
    <RepeatingKey
      key={direction}
      label={`Move ${direction}`}
      icon={direction === 'left' ? ArrowLeft : ArrowRight}
      onPress={() => onKey({ kind: 'move', direction })}
    />
  ));
  const enter = (
    <KeyButton key="enter" label={enterLabel} tone="accent" onPress={onEnter}>
      <CornerDownLeft size={sizes.icon} color={colors.onAccent} />
    </KeyButton>
  );
  switch (shape) {
    case 'column':
      return <KeyGrid keys={[backspace, ...arrows, enter]} rowCount={4} />;
    case 'square':
      return <KeyGrid keys={[...arrows, backspace, enter]} rowCount={2} />;
    case 'row':
      return <KeyGrid keys={[...arrows, <DoneKey key="done" onPress={onDone} />]} rowCount={1} />;
  }
}

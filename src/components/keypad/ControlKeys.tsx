import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Delete from 'lucide-react-native/icons/delete';
import { useEffect, useRef, type ReactElement } from 'react';
import type { KeyCommand } from '../../lib/typing/keyCommand';
import { useServices, useStores } from '../app/AppContext';
import type { IconComponent } from '../ui/icon';
import { sizes } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';
import { KeyButton } from './KeyButton';
import { KeyGrid } from './KeyGrid';
import { usePressKey } from './usePressKey';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 90;

interface RepeatingKeyProps {
  label: string;
  icon: IconComponent;
  command: KeyCommand;
}

function RepeatingKey({ label, icon: Icon, command }: RepeatingKeyProps): ReactElement {
  const { colors } = useTheme();
  const pressKey = usePressKey();
  const repeatTimer = useRef<ReturnType<typeof setInterval>>(undefined);
  useEffect(() => () => clearInterval(repeatTimer.current), []);

  function startRepeating(): void {
    pressKey(command);
    repeatTimer.current = setInterval(() => pressKey(command), REPEAT_INTERVAL_MS);
  }

  // A second touch presses the held key, which must then stop repeating.
  function handlePress(): void {
    clearInterval(repeatTimer.current);
    pressKey(command);
  }

  return (
    <KeyButton
      label={label}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={handlePress}
      onLongPress={startRepeating}
      onPressOut={() => clearInterval(repeatTimer.current)}
    >
      <Icon size={sizes.icon} color={colors.text} />
    </KeyButton>
  );
}

function DoneKey(): ReactElement {
  const { colors } = useTheme();
  const { typing } = useStores();
  const { haptics } = useServices();

  function handleDone(): void {
    if (typing.getState().submitTyping()) haptics.signalCommit();
  }

  return (
    <KeyButton label="Done" tone="accent" onPress={handleDone}>
      <Check size={sizes.icon} color={colors.onAccent} />
    </KeyButton>
  );
}

const BACKSPACE_KEY = (
  <RepeatingKey key="backspace" label="Backspace" icon={Delete} command={{ kind: 'backspace' }} />
);
const ARROW_KEYS = (['left', 'right'] as const).map((direction) => (
  <RepeatingKey
    key={direction}
    label={`Move ${direction}`}
    icon={direction === 'left' ? ChevronLeft : ChevronRight}
    command={{ kind: 'move', direction }}
  />
));
const DONE_KEY = <DoneKey key="done" />;

const ARRANGEMENTS = {
  column: { keys: [BACKSPACE_KEY, ...ARROW_KEYS, DONE_KEY], rowCount: 4 },
  square: { keys: [...ARROW_KEYS, BACKSPACE_KEY, DONE_KEY], rowCount: 2 },
  /** The system keyboard has its own Backspace. */
  row: { keys: [...ARROW_KEYS, DONE_KEY], rowCount: 1 },
};

export function ControlKeys({ shape }: { shape: keyof typeof ARRANGEMENTS }): ReactElement {
  return <KeyGrid {...ARRANGEMENTS[shape]} />;
}

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { KeyCommand } from '../../lib/typing/keyCommand';
import { useServices } from '../app/AppContext';
import { sizes, spacing } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';
import { ControlKeys, DoneKey } from './ControlKeys';
import type { KeyDefinition } from './keyDefinition';
import { KeyGrid } from './KeyGrid';
import { KEY_GAP, MAX_KEYPAD_WIDTH, useKeypadMetrics } from './keypadMetrics';
import { KeyRolloverArea } from './KeyRolloverArea';
import { KeypadPage } from './KeypadPage';
import { KeypadTabs, type KeyboardTab, type KeypadTab } from './KeypadTabs';
import { MathKey } from './MathKey';
import { MATH_ROW_KEYS } from './mathKeys';

const ALL_TABS = [
  'numbers',
  'functions',
  'calculus',
  'matrix',
  'units',
  'latin',
  'greek',
  'system',
] as const;
const SYSTEM_KEYBOARD_TABS = ['numbers', 'system'] as const;
/** After one of their keys, the user's next key is almost always a digit or a variable. */
const ONE_KEY_TABS: readonly KeypadTab[] = ['functions', 'calculus', 'matrix'];

/** The room for the system keyboard, or for the home bar when that keyboard is hidden. */
function BottomSpacer({ isInOverlay }: { isInOverlay: boolean }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { height } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => {
    const keyboardHeight = -height.value;
    const room = Math.max(keyboardHeight, bottom) - (isInOverlay ? keyboardHeight : 0);
    return { height: room + KEY_GAP };
  });
  return <Animated.View style={style} />;
}

export type KeyboardKind = 'keypad' | 'system';

interface KeypadProps {
  keyboard: KeyboardKind;
  /** An overlay fills the window's width, and already ends above the system keyboard. */
  isInOverlay?: boolean;
  /** The accessible name of ↵. */
  enterLabel: string;
  onKey: (command: KeyCommand) => void;
  onDone: () => void;
  onEnter: () => void;
  onKeyboardChange: (keyboard: KeyboardKind) => void;
  /** A press moved the focus into the keypad. The field that is being typed in must take it back. */
  onFocus: () => void;
}

/** The keypad, or the math row above the system keyboard. */
export function Keypad(props: KeypadProps): ReactElement {
  const { keyboard, enterLabel, onKey, onDone, onEnter, onKeyboardChange, onFocus } = props;
  const { isInOverlay = false } = props;
  const { colors } = useTheme();
  const { haptics } = useServices();
  const { left, right } = useSafeAreaInsets();
  const { isWide, rowHeight, rowCount } = useKeypadMetrics();
  const isSystem = keyboard === 'system';
  const [tab, setTab] = useState<KeypadTab>('numbers');

  function pressKey(command: KeyCommand): void {
    haptics.signalSelection();
    onKey(command);
  }

  function selectTab(nextTab: KeyboardTab): void {
    onKeyboardChange(nextTab === 'system' ? 'system' : 'keypad');
    if (nextTab !== 'system') setTab(nextTab);
  }

  function handlePress({ command }: KeyDefinition): void {
    pressKey(command);
    if (ONE_KEY_TABS.includes(tab)) setTab('numbers');
  }

  const controls = { enterLabel, onKey: pressKey, onDone, onEnter };
  const mathKeys = MATH_ROW_KEYS.map((definition) => (
    <MathKey key={definition.label} definition={definition} onPress={handlePress} />
  ));
  return (
    <View
      testID="keypad"
      tabIndex={-1}
      onFocus={onFocus}
      style={[
        styles.panel,
        { backgroundColor: colors.keypad, borderTopColor: colors.border },
        // The background extends to the window's edges, and the keys stay in the safe area.
        {
          marginLeft: isInOverlay ? 0 : -left,
          marginRight: isInOverlay ? 0 : -right,
          paddingLeft: left + KEY_GAP,
          paddingRight: right + KEY_GAP,
        },
      ]}
    >
      <KeyRolloverArea style={[styles.content, !isWide && styles.narrowContent]}>
        <View style={isWide && styles.row}>
          <View style={[styles.row, isWide && styles.wideTabs]}>
            <KeypadTabs
              tabs={isSystem ? SYSTEM_KEYBOARD_TABS : ALL_TABS}
              selectedTab={isSystem ? 'system' : tab}
              onSelect={selectTab}
            />
            {isSystem && <ControlKeys {...controls} shape="row" />}
          </View>
          <View style={isWide ? styles.fill : { height: isSystem ? sizes.touchTarget : rowHeight }}>
            <KeyGrid keys={mathKeys} rowCount={1} />
          </View>
        </View>
        {!isSystem && (
          <View style={[styles.row, { height: rowCount * rowHeight }]}>
            <View style={styles.page}>
              <KeypadPage
                tab={tab}
                doneKey={<DoneKey key="done" onPress={onDone} />}
                onPress={handlePress}
              />
            </View>
            <ControlKeys {...controls} shape={isWide ? 'square' : 'column'} />
          </View>
        )}
      </KeyRolloverArea>
      <BottomSpacer isInOverlay={isInOverlay} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    borderTopWidth: sizes.border,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  content: { width: '100%' },
  narrowContent: { maxWidth: MAX_KEYPAD_WIDTH },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  wideTabs: { flex: 1, minWidth: ALL_TABS.length * sizes.touchTarget + spacing.lg },
  page: { flex: 6 },
});

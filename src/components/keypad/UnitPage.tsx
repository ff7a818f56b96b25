import { useState, type ReactElement } from 'react';
import { Text } from '../ui/Text';
import { KeyButton } from './KeyButton';
import { createPowerKey, type KeyDefinition } from './keyDefinition';
import { KeyGrid } from './KeyGrid';
import { useKeypadMetrics } from './keypadMetrics';
import { MathKey } from './MathKey';
import {
  COMMON_UNIT_SYMBOLS,
  CONSTANT_KEYS,
  createUnitKey,
  OTHER_UNIT_SYMBOLS,
  PREFIX_KEYS,
} from './unitKeys';

const COLUMN_COUNT = 6;
const SQUARE_KEY = createPowerKey('Unit squared', '2', { source: '□**2' });
const CUBE_KEY = createPowerKey('Unit cubed', '3', { source: '□**3' });

interface UnitPageState {
  /** What the keys above the last row are. */
  readonly group: 'common' | 'other' | 'constants';
  readonly isChoosingPrefix: boolean;
  /** These two apply to the next unit, as Shift does to a letter. */
  readonly prefix: string;
  readonly isDivisor: boolean;
}

const NO_MODIFIERS = { isChoosingPrefix: false, prefix: '', isDivisor: false };

const NEXT_GROUPS = {
  common: { group: 'other', text: 'more', label: 'More units' },
  other: { group: 'constants', text: 'const', label: 'Physical constants' },
  constants: { group: 'common', text: 'units', label: 'Common units' },
} as const;

interface WordKeyProps {
  text: string;
  label: string;
  /** Set for a key that stays on. */
  isOn?: boolean;
  onPress: () => void;
}

function WordKey({ text, label, isOn, onPress }: WordKeyProps): ReactElement {
  const switchProps = isOn === undefined ? {} : ({ role: 'switch', 'aria-checked': isOn } as const);
  return (
    <KeyButton label={label} tone={isOn ? 'accent' : 'plain'} onPress={onPress} {...switchProps}>
      <Text variant="captionStrong" color={isOn ? 'onAccent' : 'accent'} allowFontScaling={false}>
        {text}
      </Text>
    </KeyButton>
  );
}

interface UnitPageProps {
  doneKey: ReactElement;
  onPress: (definition: KeyDefinition) => void;
}

/** Units, their prefixes and the physical constants, above one row of keys that combine them. */
export function UnitPage({ doneKey, onPress }: UnitPageProps): ReactElement {
  const { rowCount, pageWidth } = useKeypadMetrics();
  const [state, setState] = useState<UnitPageState>({ group: 'common', ...NO_MODIFIERS });
  const { group, isChoosingPrefix, prefix, isDivisor } = state;
  const nextGroup = NEXT_GROUPS[group];
  const unitGroup = group === 'constants' ? 'common' : group;

  function pressKey(definition: KeyDefinition): void {
    setState({ group, ...NO_MODIFIERS });
    onPress(definition);
  }

  function renderKey(definition: KeyDefinition, index: number): ReactElement {
    const width = pageWidth / COLUMN_COUNT;
    return <MathKey key={index} definition={definition} width={width} onPress={pressKey} />;
  }

  function renderGroup(): ReactElement[] {
    if (isChoosingPrefix) {
      return PREFIX_KEYS.map(({ symbol, label }) => (
        <WordKey
          key={symbol}
          text={symbol}
          label={label}
          onPress={() => setState({ ...state, isChoosingPrefix: false, prefix: symbol })}
        />
      ));
    }
    if (group === 'constants') return CONSTANT_KEYS.map(renderKey);
    const symbols = group === 'common' ? COMMON_UNIT_SYMBOLS : OTHER_UNIT_SYMBOLS;
    return symbols.map((symbol) => createUnitKey(symbol, prefix, isDivisor)).map(renderKey);
  }

  const hasPrefix = isChoosingPrefix || prefix !== '';
  const keys = [
    ...renderGroup(),
    <WordKey
      key="per"
      text="per"
      label="Per"
      isOn={isDivisor}
      onPress={() => setState({ ...state, group: unitGroup, isDivisor: !isDivisor })}
    />,
    <MathKey key="square" definition={SQUARE_KEY} onPress={pressKey} />,
    <MathKey key="cube" definition={CUBE_KEY} onPress={pressKey} />,
    <WordKey
      key="prefix"
      text="k m μ"
      label="Prefix"
      isOn={hasPrefix}
      onPress={() =>
        setState({ group: unitGroup, isDivisor, isChoosingPrefix: !hasPrefix, prefix: '' })
      }
    />,
    <WordKey
      key="group"
      text={nextGroup.text}
      label={nextGroup.label}
      onPress={() => setState({ ...state, group: nextGroup.group, isChoosingPrefix: false })}
    />,
    doneKey,
  ];
  return <KeyGrid keys={keys} rowCount={rowCount} />;
}

import type { ReactElement } from 'react';
import type { KeyDefinition } from './keyDefinition';
import { KeyGrid } from './KeyGrid';
import { useKeypadMetrics } from './keypadMetrics';
import type { KeypadTab } from './KeypadTabs';
import { listGreekKeys, listLatinKeys } from './letterKeys';
import { LetterPage } from './LetterPage';
import { MathKey } from './MathKey';
import { CALCULUS_KEYS, FUNCTION_KEYS, NUMBER_KEYS, WIDE_NUMBER_KEYS } from './mathKeys';
import { MatrixPage } from './MatrixPage';
import { UnitPage } from './UnitPage';

interface KeypadPageProps {
  tab: KeypadTab;
  /** The last key of every page. */
  doneKey: ReactElement;
  onPress: (definition: KeyDefinition) => void;
}

export function KeypadPage({ tab, doneKey, onPress }: KeypadPageProps): ReactElement {
  const { isWide, rowCount, pageWidth } = useKeypadMetrics();

  function renderGrid(definitions: readonly KeyDefinition[]): ReactElement {
    const keyWidth = pageWidth / Math.ceil((definitions.length + 1) / rowCount);
    const keys = definitions.map((definition) => (
      <MathKey key={definition.label} definition={definition} width={keyWidth} onPress={onPress} />
    ));
    return <KeyGrid keys={[...keys, doneKey]} rowCount={rowCount} />;
  }

  switch (tab) {
    case 'numbers':
      return renderGrid(isWide ? WIDE_NUMBER_KEYS : NUMBER_KEYS);
    case 'functions':
      return renderGrid(FUNCTION_KEYS);
    case 'calculus':
      return renderGrid(CALCULUS_KEYS);
    case 'matrix':
      return <MatrixPage doneKey={doneKey} onPress={onPress} />;
    case 'units':
      return <UnitPage doneKey={doneKey} onPress={onPress} />;
    case 'latin':
      return <LetterPage key={tab} listKeys={listLatinKeys} doneKey={doneKey} onPress={onPress} />;
    case 'greek':
      return <LetterPage key={tab} listKeys={listGreekKeys} doneKey={doneKey} onPress={onPress} />;
  }
}

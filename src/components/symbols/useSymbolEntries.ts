import { useMemo } from 'react';
import { findDefinition } from '../../lib/definitions/definition';
import { listUsedNames } from '../../lib/derivation/stepSymbols';
import { listSymbolEntries, type SymbolEntry } from '../../lib/symbols/symbolEntries';
import { useEditorStore } from '../app/AppContext';

export function useSymbolEntries(): SymbolEntry[] {
  const expression = useEditorStore((state) => state.expression);
  const { symbols, conditions, definitionsBelow } = useEditorStore((state) => state.line);
  return useMemo(() => {
    if (!expression) return [];
    return listSymbolEntries(symbols, listUsedNames(expression, conditions)).filter(
      (entry) => !findDefinition(definitionsBelow, entry.definition.name),
    );
  }, [expression, symbols, conditions, definitionsBelow]);
}

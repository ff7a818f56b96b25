import { useMemo } from 'react';
import { listUsedNames } from '../../lib/derivation/stepSymbols';
import { listSymbolEntries, type SymbolEntry } from '../../lib/symbols/symbolEntries';
import { useEditorStore } from '../app/AppContext';

export function useSymbolEntries(): SymbolEntry[] {
  const expression = useEditorStore((state) => state.expression);
  const { symbols, conditions } = useEditorStore((state) => state.line);
  return useMemo(() => {
    if (!expression) return [];
    return listSymbolEntries(symbols, listUsedNames(expression, conditions));
  }, [expression, symbols, conditions]);
}

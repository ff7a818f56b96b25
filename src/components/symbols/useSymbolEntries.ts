import { useMemo } from 'react';
import { listUsedNames } from '../../lib/derivation/stepSymbols';
import { listSymbolEntries, type SymbolEntry } from '../../lib/symbols/symbolEntries';
import { getCurrentStep } from '../../services/store/sessionStore';
import { useEditorStore, useSessionStore } from '../app/AppContext';

export function useSymbolEntries(): SymbolEntry[] {
  const expression = useEditorStore((state) => state.expression);
  const symbols = useSessionStore((state) => state.open?.symbols);
  const conditions = useSessionStore((state) => getCurrentStep(state)?.conditions);
  return useMemo(() => {
    if (!expression || !symbols || !conditions) return [];
    return listSymbolEntries(symbols, listUsedNames(expression, conditions));
  }, [expression, symbols, conditions]);
}

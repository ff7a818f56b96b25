import Plus from 'lucide-react-native/icons/plus';
import Variable from 'lucide-react-native/icons/variable';
import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import type { Definition } from '../../lib/definitions/definition';
import type { SymbolDefinition } from '../../lib/derivation/model';
import type { SymbolEntry } from '../../lib/symbols/symbolEntries';
import { useDispatch, useEditorStore } from '../app/AppContext';
import { Dialog } from '../ui/Dialog';
import { EmptyState } from '../ui/EmptyState';
import { SheetPanel } from '../ui/SheetPanel';
import { useLastDefined } from '../ui/useLastDefined';
import { useSheetLayout } from '../ui/useSheetLayout';
import { DefinitionList } from './DefinitionList';
import { SymbolFormPage } from './SymbolFormPage';
import { SymbolRow } from './SymbolRow';
import { useSymbolEntries } from './useSymbolEntries';

export function SymbolsPanel({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useDispatch();
  const entries = useSymbolEntries();
  const definitions = useEditorStore(({ line }) => line.definitionsBelow);
  const { bottomInset } = useSheetLayout();
  const [editedSymbol, setEditedSymbol] = useState<SymbolDefinition | 'new' | null>(null);
  const [nameToDelete, setNameToDelete] = useState<string | null>(null);
  const dialogName = useLastDefined(nameToDelete);

  function saveSymbol(symbol: SymbolDefinition): void {
    dispatch({ type: 'saveSymbol', symbol });
    setEditedSymbol(null);
  }

  function deleteSymbol(name: string): void {
    dispatch({ type: 'deleteSymbol', name });
    setNameToDelete(null);
  }

  function insertSymbol(name: string): void {
    onClose();
    dispatch({ type: 'pressKey', command: { kind: 'template', text: name } });
    dispatch({ type: 'submitTyping' });
  }

  /** A function's arguments are still to be typed, so the keypad stays open. */
  function insertDefinedName({ name, parameters }: Definition): void {
    if (parameters.length === 0) return insertSymbol(name);
    onClose();
    const text = `${name}(${parameters.map(() => '□').join(', ')})`;
    dispatch({ type: 'pressKey', command: { kind: 'template', text } });
  }

  function openDefinitions(): void {
    onClose();
    dispatch({ type: 'openDefinitions' });
  }

  function renderRow({ item: entry }: { item: SymbolEntry }): ReactElement {
    const { name } = entry.definition;
    return (
      <SymbolRow
        entry={entry}
        onEdit={() => setEditedSymbol(entry.definition)}
        onInsert={() => insertSymbol(name)}
        onDelete={() => (entry.isUsed ? setNameToDelete(name) : deleteSymbol(name))}
      />
    );
  }

  if (editedSymbol) {
    return (
      <SymbolFormPage
        definition={editedSymbol === 'new' ? null : editedSymbol}
        declaredNames={entries
          .filter((entry) => entry.isDeclared)
          .map((entry) => entry.definition.name)}
        onSave={saveSymbol}
        onBack={() => setEditedSymbol(null)}
        onClose={onClose}
      />
    );
  }

  return (
    <SheetPanel
      title="Symbols"
      subtitle="Assumptions, shapes and definitions"
      height="tall"
      isScrollable={false}
      onClose={onClose}
      action={{ label: 'Add symbol', icon: Plus, onPress: () => setEditedSymbol('new') }}
    >
      <FlatList
        data={entries}
        keyExtractor={(entry) => entry.definition.name}
        renderItem={renderRow}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset }}
        ListFooterComponent={
          <DefinitionList
            definitions={definitions}
            onInsert={insertDefinedName}
            onAdd={openDefinitions}
          />
        }
        ListEmptyComponent={
          definitions.length > 0 ? null : (
            <EmptyState
              icon={Variable}
              title="No symbols yet"
              message="The letters in your formula appear here. Add a symbol to declare a matrix."
            />
          )
        }
      />
      <Dialog
        isVisible={nameToDelete !== null}
        title={`${dialogName} is still in use`}
        message="It will stay in the formula as a plain symbol, without its assumptions or shape."
        actions={[
          {
            label: 'Delete',
            variant: 'destructive',
            onPress: () => nameToDelete && deleteSymbol(nameToDelete),
          },
        ]}
        onClose={() => setNameToDelete(null)}
      />
    </SheetPanel>
  );
}

import { useState, type ReactElement } from 'react';
import type { LayoutRectangle } from 'react-native';
import type { OperationTarget } from '../../lib/operations/operation';
import type { SheetName } from '../../services/store/editor/editorState';
import { OperationPanel } from '../algebra/OperationPanel';
import { TransformPanel } from '../algebra/TransformPanel';
import { TypeMenuPanel } from '../algebra/TypeMenuPanel';
import { useDispatch, useEditorStore } from '../app/AppContext';
import { VerdictPanel } from '../checks/VerdictPanel';
import { SearchPanel } from '../functions/SearchPanel';
import { LineOptionsPanel } from '../page/LineOptionsPanel';
import { PageTextDialogs } from '../page/PageTextDialogs';
import { ProblemOptionsPanel } from '../page/ProblemOptionsPanel';
import { RenameSessionDialog } from '../sessions/RenameSessionDialog';
import { SymbolsPanel } from '../symbols/SymbolsPanel';
import { Overlay } from '../ui/Overlay';
import { SheetBoundsContext } from '../ui/SheetFrame';
import { useLastDefined } from '../ui/useLastDefined';
import { SessionOptionsPanel } from './SessionOptionsPanel';
import { SheetBackdropFormula } from './SheetBackdropFormula';

/** These are tall enough to cover the current line. */
const TOOLBAR_SHEETS = ['transform', 'type', 'search', 'symbols'] as const;
const PANEL_SHEETS = [
  ...TOOLBAR_SHEETS,
  'lineOptions',
  'problemOptions',
  'sessionOptions',
  'verdict',
] as const satisfies readonly SheetName[];

/** The sheet or dialog that is open over the page. `target` is null while the user types. */
export function EditorSheet(props: { target: OperationTarget | null }): ReactElement {
  const dispatch = useDispatch();
  const sheet = useEditorStore((state) => state.sheet);
  const renamedSession = useEditorStore((state) => (sheet === 'rename' ? state.session : null));
  const openName = PANEL_SHEETS.find((candidate) => candidate === sheet) ?? null;
  const isOpen = openName !== null;
  // A closing sheet keeps its content, although its action has already changed the page.
  const name = useLastDefined(openName);
  const target = useLastDefined(isOpen ? props.target : null);
  const line = useLastDefined(useEditorStore((state) => (isOpen ? state.line : null)));
  const document = useLastDefined(useEditorStore((state) => (isOpen ? state.document : null)));
  const [sheetBounds, setSheetBounds] = useState<LayoutRectangle | null>(null);
  const closeSheet = (): boolean => dispatch({ type: 'closeSheet' });

  function renderPanel(): ReactElement | null {
    if (!name || !line || !document) return null;
    const common = { onClose: closeSheet };
    switch (name) {
      case 'transform':
        return (
          target && <OperationPanel key={name} menu={TransformPanel} target={target} {...common} />
        );
      case 'type':
        return (
          target && <OperationPanel key={name} menu={TypeMenuPanel} target={target} {...common} />
        );
      case 'search':
        return target && <SearchPanel target={target} {...common} />;
      case 'symbols':
        return <SymbolsPanel {...common} />;
      case 'lineOptions':
        return <LineOptionsPanel line={line} {...common} />;
      case 'problemOptions':
        return <ProblemOptionsPanel document={document} currentIndex={line.index} {...common} />;
      case 'sessionOptions':
        return <SessionOptionsPanel {...common} />;
      case 'verdict':
        return <VerdictPanel line={line} {...common} />;
    }
  }

  return (
    <>
      {TOOLBAR_SHEETS.some((candidate) => candidate === sheet) && target && (
        <SheetBackdropFormula target={target} sheetBounds={sheetBounds} />
      )}
      <Overlay isVisible={isOpen} onClose={closeSheet} animation="slide">
        <SheetBoundsContext value={setSheetBounds}>{renderPanel()}</SheetBoundsContext>
      </Overlay>
      <PageTextDialogs />
      <RenameSessionDialog session={renamedSession} onClose={closeSheet} />
    </>
  );
}

import type { ReactElement } from 'react';
import type { OperationTarget } from '../../lib/operations/operation';
import { OperationPanel } from '../algebra/OperationPanel';
import { TransformPanel } from '../algebra/TransformPanel';
import { TypeMenuPanel } from '../algebra/TypeMenuPanel';
import { SearchPanel } from '../functions/SearchPanel';
import { useLastDefined } from '../ui/useLastDefined';
import { SymbolsPanel } from '../symbols/SymbolsPanel';
import { Overlay } from '../ui/Overlay';

export type SheetName = 'transform' | 'typeMenu' | 'search' | 'symbols';

interface EditorSheetProps {
  /** Null closes the sheet. */
  name: SheetName | null;
  target: OperationTarget | null;
  onClose: () => void;
}

function renderPanel(name: SheetName, target: OperationTarget, onClose: () => void): ReactElement {
  switch (name) {
    case 'transform':
      return <OperationPanel key={name} menu={TransformPanel} target={target} onClose={onClose} />;
    case 'typeMenu':
      return <OperationPanel key={name} menu={TypeMenuPanel} target={target} onClose={onClose} />;
    case 'search':
      return <SearchPanel target={target} onClose={onClose} />;
    case 'symbols':
      return <SymbolsPanel onClose={onClose} />;
  }
}

export function EditorSheet({ name, target, onClose }: EditorSheetProps): ReactElement {
  // A closing sheet keeps its content, although the operation has already changed the target.
  const shownName = useLastDefined(name);
  const shownTarget = useLastDefined(name && target);
  return (
    <Overlay isVisible={name !== null} onClose={onClose} animation="slide">
      {shownName && shownTarget && renderPanel(shownName, shownTarget, onClose)}
    </Overlay>
  );
}

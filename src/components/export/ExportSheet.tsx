import type { ReactElement } from 'react';
import { countLines } from '../../lib/document/step';
import { formatCount } from '../../utils/formatCount';
import { useDispatch, useEditorStore } from '../app/AppContext';
import { Sheet } from '../ui/Sheet';
import { ExportOptions } from './ExportOptions';

export function ExportSheet(): ReactElement {
  const dispatch = useDispatch();
  const isVisible = useEditorStore((state) => state.sheet === 'export');
  const session = useEditorStore((state) => state.session);
  const document = useEditorStore((state) => state.document);
  return (
    <Sheet
      isVisible={isVisible}
      title="Export"
      subtitle={`${session?.title ?? ''} · ${formatCount(countLines(document), 'step')}`}
      onClose={() => dispatch({ type: 'closeSheet' })}
    >
      {session && <ExportOptions sessionId={session.id} title={session.title} />}
    </Sheet>
  );
}

import FileCode from 'lucide-react-native/icons/file-code';
import Globe from 'lucide-react-native/icons/globe';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Sigma from 'lucide-react-native/icons/sigma';
import type { ReactElement } from 'react';
import { countLines } from '../../lib/document/step';
import { getSelectedExpression } from '../../lib/edits/selection';
import { createDerivation } from '../../lib/page/derivation';
import { formatCount } from '../../utils/formatCount';
import { useDispatch, useEditorStore } from '../app/AppContext';
import { Banner } from '../ui/Banner';
import { SectionTitle } from '../ui/SectionTitle';
import { Sheet } from '../ui/Sheet';
import { CodeExport } from './CodeExport';
import { ExportOption } from './ExportOption';
import { useExport } from './useExport';

export function ExportSheet(): ReactElement {
  const dispatch = useDispatch();
  const isVisible = useEditorStore((state) => state.sheet === 'export');
  const title = useEditorStore((state) => state.session?.title ?? '');
  const document = useEditorStore((state) => state.document);
  return (
    <Sheet
      isVisible={isVisible}
      title="Export"
      subtitle={`${title} · ${formatCount(countLines(document), 'step')}`}
      onClose={() => dispatch({ type: 'closeSheet' })}
    >
      <ExportOptions title={title} />
    </Sheet>
  );
}

/** Mounted only while the sheet is open, so closing the sheet cancels the export. */
function ExportOptions({ title }: { title: string }): ReactElement {
  const page = useEditorStore((state) => state.page);
  const { status, exportDerivation, copyFormula } = useExport();
  const expression = useEditorStore((state) => state.expression);
  const selection = useEditorStore((state) => state.selection);

  return (
    <>
      {status.state === 'failed' && <Banner tone="error" message={status.message} />}
      <ExportOption
        target="html"
        status={status}
        icon={Globe}
        label="Web page (.html)"
        description="Every step, typeset. Opens offline and prints well."
        onPress={() => exportDerivation(createDerivation(title, page), 'html')}
      />
      <ExportOption
        target="python"
        status={status}
        icon={FileCode}
        label="Script (.py)"
        description="Rebuilds every step in Python with SymPy."
        onPress={() => exportDerivation(createDerivation(title, page), 'python')}
      />
      <SectionTitle>LaTeX</SectionTitle>
      {expression && (
        <ExportOption
          target="formulaLatex"
          status={status}
          icon={Sigma}
          label={selection ? 'Copy the selection' : 'Copy the current formula'}
          description="For a document or message."
          onPress={() =>
            copyFormula(selection ? getSelectedExpression(expression, selection) : expression)
          }
        />
      )}
      <ExportOption
        target="latex"
        status={status}
        icon={ListOrdered}
        label="Copy all steps"
        description="Aligned, with their labels."
        onPress={() => exportDerivation(createDerivation(title, page), 'latex')}
      />
      {expression && (
        <CodeExport title={`Copy the ${selection ? 'selection' : 'formula'} as code`} />
      )}
    </>
  );
}

import FileCode from 'lucide-react-native/icons/file-code';
import Globe from 'lucide-react-native/icons/globe';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Sigma from 'lucide-react-native/icons/sigma';
import type { ReactElement } from 'react';
import type { Derivation } from '../../lib/derivation/model';
import { getSelectedExpression } from '../../lib/edits/selection';
import { formatCount } from '../../utils/formatCount';
import { useEditorStore, useSessionStore } from '../app/AppContext';
import { Banner } from '../ui/Banner';
import { SectionTitle } from '../ui/SectionTitle';
import { Sheet } from '../ui/Sheet';
import { ExportOption } from './ExportOption';
import { useExport } from './useExport';

interface ExportSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function ExportSheet({ isVisible, onClose }: ExportSheetProps): ReactElement | null {
  const open = useSessionStore((state) => state.open);
  if (!open) return null;
  const derivation = { title: open.session.title, steps: open.steps };
  return (
    <Sheet
      isVisible={isVisible}
      title="Export"
      subtitle={`${derivation.title} · ${formatCount(derivation.steps.length, 'step')}`}
      onClose={onClose}
    >
      <ExportOptions derivation={derivation} />
    </Sheet>
  );
}

interface ExportOptionsProps {
  derivation: Derivation;
}

/** Mounted only while the sheet is open, so closing the sheet cancels the export. */
function ExportOptions({ derivation }: ExportOptionsProps): ReactElement {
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
        onPress={() => exportDerivation(derivation, 'html')}
      />
      <ExportOption
        target="python"
        status={status}
        icon={FileCode}
        label="Script (.py)"
        description="Rebuilds every step in Python with SymPy."
        onPress={() => exportDerivation(derivation, 'python')}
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
        onPress={() => exportDerivation(derivation, 'latex')}
      />
    </>
  );
}

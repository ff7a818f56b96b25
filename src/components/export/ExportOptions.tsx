import FileCode from 'lucide-react-native/icons/file-code';
import FileText from 'lucide-react-native/icons/file-text';
import FileType from 'lucide-react-native/icons/file-type';
import Globe from 'lucide-react-native/icons/globe';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Sigma from 'lucide-react-native/icons/sigma';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getProblemAt } from '../../lib/document/problems';
import { getSelectedExpression } from '../../lib/edits/selection';
import { createDerivation, listWrittenIndexes } from '../../lib/page/derivation';
import type { ExportFormat } from '../../services/engine/inProcessOperations';
import {
  copyFormula,
  exportDerivation,
  type ExportOutcome,
} from '../../services/sharing/exportTasks';
import { useEditorStore, useServices, useStores } from '../app/AppContext';
import { getProblemName } from '../page/problemName';
import { Banner } from '../ui/Banner';
import { SectionTitle } from '../ui/SectionTitle';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SwitchRow } from '../ui/SwitchRow';
import { spacing } from '../ui/tokens';
import { CodeExport } from './CodeExport';
import { ExportOption, type ExportOptionProps } from './ExportOption';
import { useExport } from './useExport';

interface ExportOptionsProps {
  sessionId: string;
  title: string;
}

type FormatProps = Pick<ExportOptionProps, 'target' | 'task' | 'controls' | 'disabled'>;

/** Mounted only while the sheet is open, so closing the sheet cancels the export. */
export function ExportOptions({ sessionId, title }: ExportOptionsProps): ReactElement {
  const services = useServices();
  const { files } = useStores();
  const page = useEditorStore((state) => state.page);
  const currentIndex = useEditorStore((state) => state.currentIndex);
  const expression = useEditorStore((state) => state.expression);
  const selection = useEditorStore((state) => state.selection);
  const [scope, setScope] = useState<'session' | 'problem'>('session');
  const [showsVerdicts, setShowsVerdicts] = useState(false);
  const controls = useExport();
  const problem = getProblemAt(page.document, currentIndex);
  const isWhole = scope === 'session';
  const isBlank = !listWrittenIndexes(page).some(
    (index) => index > 0 && (isWhole || getProblemAt(page.document, index) === problem),
  );

  function getFormatProps(format: ExportFormat): FormatProps {
    const name = isWhole ? title : `${getProblemName(problem)} ${title}`;
    const task: FormatProps['task'] = (context) => {
      const derivation = createDerivation(title, page, isWhole ? undefined : problem);
      return exportDerivation(services, { derivation, format, showsVerdicts, name }, context);
    };
    return { target: format, task, controls, disabled: isBlank };
  }

  async function shareSession(): Promise<ExportOutcome> {
    const message = await files.getState().shareSession(sessionId);
    return message === null ? { state: 'shared' } : { state: 'failed', message };
  }

  return (
    <>
      <View style={styles.settings}>
        {page.problems.length > 1 && (
          <SegmentedControl
            label="What to export"
            options={[
              { value: 'session', label: 'All problems' },
              { value: 'problem', label: getProblemName(problem) },
            ]}
            value={scope}
            onChange={setScope}
          />
        )}
        {isBlank ? (
          <Banner tone="info" message="Write a line first, and then export it here." />
        ) : (
          <SwitchRow
            label="Include marks"
            description="Check marks and mistakes."
            isOn={showsVerdicts}
            onChange={setShowsVerdicts}
          />
        )}
      </View>
      <SectionTitle>Share a file</SectionTitle>
      <ExportOption
        {...getFormatProps('pdf')}
        icon={FileText}
        label="PDF"
        description="To hand in or print."
      />
      <ExportOption
        {...getFormatProps('html')}
        icon={Globe}
        label="Web page (.html)"
        description="Opens offline, and can show each change."
      />
      <ExportOption
        target="sessionFile"
        task={shareSession}
        controls={controls}
        icon={NotebookPen}
        label="Session file (.termwise)"
        description="The whole session, to open in Termwise."
      />
      <ExportOption
        {...getFormatProps('python')}
        icon={FileCode}
        label="Script (.py)"
        description="Rebuilds every step in Python with SymPy."
      />
      <SectionTitle>LaTeX</SectionTitle>
      {expression && (
        <ExportOption
          target="formulaLatex"
          task={() =>
            copyFormula(
              services,
              selection ? getSelectedExpression(expression, selection) : expression,
            )
          }
          controls={controls}
          icon={Sigma}
          label={selection ? 'Copy the selection' : 'Copy the current formula'}
          description="For a document or message."
        />
      )}
      <ExportOption
        {...getFormatProps('latexBlock')}
        icon={ListOrdered}
        label="Copy all steps"
        description="An align block to paste."
      />
      <ExportOption
        {...getFormatProps('latexDocument')}
        icon={FileType}
        label="LaTeX file (.tex)"
        description="A whole document, ready to compile."
      />
      {expression && (
        <CodeExport title={`Copy the ${selection ? 'selection' : 'formula'} as code`} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ settings: { gap: spacing.sm } });

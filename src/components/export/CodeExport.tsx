import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CodeLanguage } from '../../lib/export/codeFunction';
import { createCode } from '../../services/algebra/createCode';
import { getOperationTarget } from '../../services/store/operationTarget';
import { CommandGrid } from '../algebra/CommandGrid';
import { useServices, useStores } from '../app/AppContext';
import { Banner } from '../ui/Banner';
import { spacing } from '../ui/tokens';

const LANGUAGES: readonly { language: CodeLanguage; name: string }[] = [
  { language: 'numpy', name: 'NumPy' },
  { language: 'c', name: 'C' },
  { language: 'julia', name: 'Julia' },
  { language: 'matlab', name: 'MATLAB' },
];

interface CodeStatus {
  readonly tone: 'info' | 'error';
  readonly message: string;
}

/** Copies the selection, or the current formula, as a function. Unmounting cancels that. */
export function CodeExport({ title }: { title: string }): ReactElement {
  const { engine, clipboard } = useServices();
  const { editor } = useStores();
  const [status, setStatus] = useState<CodeStatus | null>(null);
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  async function copyCode(language: CodeLanguage, name: string): Promise<void> {
    const target = getOperationTarget(editor.getState());
    if (!target)
      return setStatus({ tone: 'error', message: 'Correct this line before copying it' });
    controller.current?.abort();
    controller.current = new AbortController();
    const { signal } = controller.current;
    setStatus({ tone: 'info', message: `Writing the ${name} function…` });
    const outcome = await createCode(engine, target, language, signal);
    if (signal.aborted) return;
    if (outcome.status === 'failed') return setStatus({ tone: 'error', message: outcome.message });
    await clipboard.setText(outcome.code);
    setStatus({ tone: 'info', message: `Copied as a ${name} function` });
  }

  function reportFailure(error: unknown): void {
    console.warn('copyCode failed', error);
    setStatus({ tone: 'error', message: 'Could not copy to the clipboard' });
  }

  const commands = LANGUAGES.map(({ language, name }) => ({
    label: `Copy as ${name}`,
    shortLabel: name,
    onPress: () => void copyCode(language, name).catch(reportFailure),
  }));
  return (
    <>
      <CommandGrid title={title} commands={commands} />
      {status && <Banner {...status} style={styles.status} />}
    </>
  );
}

const styles = StyleSheet.create({ status: { marginTop: spacing.sm } });

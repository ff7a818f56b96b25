import { useCallback, useState, type ReactElement } from 'react';
import { createStore } from 'zustand';
import type { CatalogFunction } from '../../lib/functions/catalog';
import { resolveFunction } from '../../lib/functions/delegation';
import { getOperandLabel, listFunctionFields } from '../../lib/functions/functionFields';
import type { OperationTarget } from '../../lib/operations/operation';
import { getInitialTexts } from '../../lib/operations/parameters';
import { createFunctionTask } from '../../services/algebra/runFunction';
import { describeTarget } from '../algebra/operationMenu';
import { ParameterForm } from '../algebra/ParameterForm';
import { SheetPanel } from '../ui/SheetPanel';
import { FunctionSearch } from './FunctionSearch';
import { formatSummarySuffix } from './functionSummary';
import { useFunctionCatalog } from './useFunctionCatalog';

interface SearchPanelProps {
  target: OperationTarget;
  onClose: () => void;
}

/** The function search, followed by the form of the chosen function. */
export function SearchPanel({ target, onClose }: SearchPanelProps): ReactElement {
  const catalogState = useFunctionCatalog();
  // In a store, the query outlives the search page, and a keystroke does not render the sheet.
  const [queryStore] = useState(() => createStore(() => ''));
  const [definition, setDefinition] = useState<CatalogFunction | null>(null);
  const chooseFunction = useCallback(
    (chosen: CatalogFunction) => setDefinition(resolveFunction(chosen, target)),
    [target],
  );

  if (!definition) {
    return (
      <SheetPanel
        title="Search"
        subtitle={describeTarget(target)}
        height="full"
        isScrollable={false}
        onClose={onClose}
      >
        <FunctionSearch
          catalogState={catalogState}
          target={target}
          queryStore={queryStore}
          onChoose={chooseFunction}
        />
      </SheetPanel>
    );
  }
  const fields = listFunctionFields(definition, target);
  return (
    <ParameterForm
      title={definition.title}
      subtitle={definition.name + formatSummarySuffix(definition)}
      submitLabel="Run"
      target={target}
      operandLabel={getOperandLabel(definition)}
      fields={fields}
      initialTexts={getInitialTexts(fields, target)}
      createTask={(texts) => createFunctionTask(definition, texts)}
      onBack={() => setDefinition(null)}
      onClose={onClose}
    />
  );
}

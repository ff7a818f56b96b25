import { useState, type ReactElement } from 'react';
import type { CatalogFunction } from '../../lib/functions/catalog';
import { getOperandLabel, listFunctionFields } from '../../lib/functions/functionFields';
import type { OperationTarget } from '../../lib/operations/operation';
import { getInitialTexts } from '../../lib/operations/parameters';
import { createFunctionTask } from '../../services/algebra/runFunction';
import { ParameterForm } from '../algebra/ParameterForm';
import { SearchPage } from './SearchPage';
import { useFunctionCatalog } from './useFunctionCatalog';

interface SearchPanelProps {
  target: OperationTarget;
  onClose: () => void;
}

/** The function search, followed by the form of the chosen function. */
export function SearchPanel({ target, onClose }: SearchPanelProps): ReactElement {
  const catalogState = useFunctionCatalog();
  const [query, setQuery] = useState('');
  const [definition, setDefinition] = useState<CatalogFunction | null>(null);

  if (!definition) {
    return (
      <SearchPage
        catalogState={catalogState}
        target={target}
        query={query}
        onChangeQuery={setQuery}
        onChoose={setDefinition}
        onClose={onClose}
      />
    );
  }
  const fields = listFunctionFields(definition, target);
  return (
    <ParameterForm
      title={definition.name}
      subtitle={definition.summary}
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

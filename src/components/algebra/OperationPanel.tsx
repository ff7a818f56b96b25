import { useState, type ComponentType, type ReactElement } from 'react';
import type { OperationDefinition, OperationTarget } from '../../lib/operations/operation';
import {
  getInitialTexts,
  hasShownField,
  type ParameterTexts,
} from '../../lib/operations/parameters';
import { createOperationTask, type AlgebraTask } from '../../services/algebra/algebraTask';
import { useStores } from '../app/AppContext';
import type { OperationMenuProps } from './operationMenu';
import { ParameterForm } from './ParameterForm';

interface OperationPanelProps {
  menu: ComponentType<OperationMenuProps>;
  target: OperationTarget;
  onClose: () => void;
}

function createTask({ id, label }: OperationDefinition, parameters: ParameterTexts): AlgebraTask {
  return createOperationTask({ label, operationId: id, parameters });
}

/** A menu of operations, followed by the form of the chosen one. */
export function OperationPanel({ menu: Menu, target, onClose }: OperationPanelProps): ReactElement {
  const { algebra } = useStores();
  const [operation, setOperation] = useState<OperationDefinition | null>(null);

  function runTask(task: AlgebraTask): void {
    onClose();
    void algebra.getState().runTask(task);
  }

  function chooseOperation(chosen: OperationDefinition): void {
    if (hasShownField(chosen.parameters, target)) setOperation(chosen);
    else runTask(createTask(chosen, {}));
  }

  if (!operation) {
    return <Menu target={target} onChoose={chooseOperation} onRun={runTask} onClose={onClose} />;
  }
  return (
    <ParameterForm
      title={operation.label}
      submitLabel="Apply"
      target={target}
      fields={operation.parameters}
      initialTexts={getInitialTexts(operation.parameters, target)}
      createTask={(texts) => createTask(operation, texts)}
      onBack={() => setOperation(null)}
      onClose={onClose}
    />
  );
}

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, useState, type ReactElement } from 'react';
import { getOperand, type OperationTarget } from '../../lib/operations/operation';
import { getKnownNames, type ParameterTexts } from '../../lib/operations/parameters';
import { createOperationTask, type AlgebraTask } from '../../services/algebra/algebraTask';
import { useAlgebraStore } from '../app/AppContext';
import { MathForm } from '../mathField/MathForm';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EngineStatus } from './EngineStatus';
import { OperandPreview } from './OperandPreview';
import { ParameterField, type FieldDefinition } from './ParameterField';
import { ParameterSheet } from './ParameterSheet';
import { UnevaluatedNotice } from './UnevaluatedNotice';
import { useTaskSubmission } from './useTaskSubmission';

interface ParameterFormProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  target: OperationTarget;
  /** Names the parameter that receives the selection. */
  operandLabel?: string;
  fields: readonly FieldDefinition[];
  initialTexts: ParameterTexts;
  createTask: (texts: ParameterTexts) => AlgebraTask;
  onBack: () => void;
  onClose: () => void;
}

/** Asks for a task's parameters and runs it. After a failure it stays open with what was typed. */
export function ParameterForm(props: ParameterFormProps): ReactElement {
  const { title, subtitle, submitLabel, target, initialTexts, onBack, onClose } = props;
  const fields = props.fields.filter(({ isShown }) => isShown?.(target) ?? true);
  const isRunning = useAlgebraStore((state) => state.runningTask !== null);
  const isUnevaluated = useAlgebraStore((state) => state.isUnevaluated);
  const knownNames = useMemo(() => getKnownNames(target), [target]);
  const [texts, setTexts] = useState(initialTexts);
  const { failure, clearFailure, submitTask } = useTaskSubmission(onClose);
  const [showsAllFields, setShowsAllFields] = useState(false);
  const [cancelNotice, setCancelNotice] = useState<string | null>(null);

  function runTask(task: AlgebraTask): Promise<void> {
    setCancelNotice(null);
    return submitTask(task);
  }

  const submitForm = (): Promise<void> => runTask(props.createTask(texts));

  const invalidName = failure && 'parameterName' in failure ? failure.parameterName : undefined;
  const followUp = failure && 'followUp' in failure ? failure.followUp : undefined;
  const followUpAction = followUp && {
    label: followUp.label,
    onPress: () => runTask(createOperationTask(followUp)),
  };
  const shownFields = fields.filter(({ isAdvanced }) => showsAllFields || !isAdvanced);
  const hasFieldError = fields.some(({ name }) => name === invalidName);
  const firstBlankField = fields.find(({ name, isOptional }) => !isOptional && !initialTexts[name]);

  return (
    <MathForm
      symbols={target.symbols}
      knownNames={knownNames}
      angleUnit={target.angleUnit}
      onSubmit={submitForm}
    >
      <ParameterSheet
        title={title}
        subtitle={subtitle}
        onBack={onBack}
        onClose={onClose}
        action={{ label: submitLabel, disabled: isRunning, onPress: submitForm }}
        status={
          <>
            {failure && !hasFieldError && (
              <Banner tone="error" message={failure.message} action={followUpAction} />
            )}
            {cancelNotice && <Banner tone="info" message={cancelNotice} />}
            <EngineStatus onCancelled={setCancelNotice} />
          </>
        }
        operand={<OperandPreview operand={getOperand(target)} label={props.operandLabel} />}
        notice={isUnevaluated && <UnevaluatedNotice />}
        fields={shownFields}
        invalidName={invalidName}
        renderField={(field, onFocus) => (
          <ParameterField
            definition={field}
            suggestions={field.listSuggestions?.(target) ?? []}
            text={texts[field.name] ?? ''}
            error={failure && field.name === invalidName ? failure.message : null}
            autoFocus={field === firstBlankField}
            onChange={(text) => {
              setTexts((current) => ({ ...current, [field.name]: text }));
              clearFailure();
            }}
            onFocus={onFocus}
            onSubmit={submitForm}
          />
        )}
        footer={
          shownFields.length < fields.length && (
            <Button
              label="More options"
              variant="plain"
              icon={ChevronDown}
              onPress={() => setShowsAllFields(true)}
            />
          )
        }
      />
    </MathForm>
  );
}

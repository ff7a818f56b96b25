import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { MAX_STEP_COUNT } from '../../lib/document/document';
import { countLaterSteps } from '../../lib/document/stepChanges';
import type { EarlierLineAnswer } from '../../services/store/editor/editorAction';
import { formatCount } from '../../utils/formatCount';
import { useDispatch, useEditorStore, useSessionStore } from '../app/AppContext';
import { StepConditions } from '../history/StepConditions';
import { Dialog } from '../ui/Dialog';
import { useLastDefined } from '../ui/useLastDefined';

function EarlierLineDialog(): ReactElement {
  const dispatch = useDispatch();
  const count = useEditorStore((state) =>
    state.question?.kind === 'earlierLine' ? countLaterSteps(state) : null,
  );
  const laterLines = formatCount(useLastDefined(count) ?? 0, 'later line');
  const sendAnswer = (answer: EarlierLineAnswer) => (): void =>
    void dispatch({ type: 'answerEarlierLine', answer });

  return (
    <Dialog
      isVisible={count !== null}
      title="Change an earlier line?"
      message={`This problem has ${laterLines}. Whatever you keep is checked again.`}
      actions={[
        { label: 'Correct this line', onPress: sendAnswer('correctLine') },
        {
          label: 'Insert the result below',
          variant: 'secondary',
          onPress: sendAnswer('insertBelow'),
        },
        {
          label: `Discard ${laterLines}`,
          variant: 'destructive',
          onPress: sendAnswer('discardRest'),
        },
      ]}
      onClose={() => dispatch({ type: 'cancelQuestion' })}
    />
  );
}

function StepLimitDialog(): ReactElement {
  const dispatch = useDispatch();
  const isVisible = useEditorStore((state) => state.question?.kind === 'stepLimit');
  const continueInNewSession = useSessionStore((state) => state.continueInNewSession);
  const openContinuation = (): void => router.replace(`/session/${continueInNewSession()}`);

  return (
    <Dialog
      isVisible={isVisible}
      title="This session is full"
      message={`A session holds up to ${formatCount(MAX_STEP_COUNT, 'step')}. They all stay here, and a new session can continue from your current formula and symbols.`}
      actions={[{ label: 'Continue in a new session', onPress: openContinuation }]}
      onClose={() => dispatch({ type: 'cancelQuestion' })}
    />
  );
}

function ConditionsDialog(): ReactElement {
  const dispatch = useDispatch();
  const conditions = useEditorStore(({ question }) =>
    question?.kind === 'conditions' ? question.conditions : null,
  );
  const shownConditions = useLastDefined(conditions) ?? [];
  const pronoun = shownConditions.length === 1 ? 'it' : 'them';
  const sendAnswer = (doConditionsHold: boolean) => (): void =>
    void dispatch({ type: 'answerConditions', doConditionsHold });

  return (
    <Dialog
      isVisible={conditions !== null}
      title="Does this still hold?"
      message="Termwise couldn’t tell whether this line follows from the one above, which holds only"
      actions={[
        { label: `Keep ${pronoun}`, onPress: sendAnswer(true) },
        { label: `Drop ${pronoun}`, variant: 'secondary', onPress: sendAnswer(false) },
      ]}
      onClose={() => dispatch({ type: 'cancelQuestion' })}
    >
      <StepConditions conditions={shownConditions} />
    </Dialog>
  );
}

function NumberedListDialog(): ReactElement {
  const dispatch = useDispatch();
  const count = useEditorStore(({ question }) =>
    question?.kind === 'numberedList' ? question.texts.length : null,
  );
  const problems = formatCount(useLastDefined(count) ?? 0, 'problem');

  function keepTogether(): void {
    dispatch({ type: 'cancelQuestion' });
    dispatch({ type: 'submitTyping' });
  }

  return (
    <Dialog
      isVisible={count !== null}
      title="This is a numbered list"
      message="Each item can be a problem of its own, at the end of the page."
      actions={[
        { label: `Make ${problems}`, onPress: () => dispatch({ type: 'answerNumberedList' }) },
        { label: 'Keep them together', variant: 'secondary', onPress: keepTogether },
      ]}
      onClose={() => dispatch({ type: 'cancelQuestion' })}
    />
  );
}

/** Asks the editor store's question, if it has one. */
export function QuestionDialogs(): ReactElement {
  return (
    <>
      <EarlierLineDialog />
      <StepLimitDialog />
      <ConditionsDialog />
      <NumberedListDialog />
    </>
  );
}

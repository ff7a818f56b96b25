import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTarget } from '../../../test/support/operationCases';
import { renderWithServices } from '../../../test/support/renderWithServices';
import { openTestSession } from '../../../test/support/testApp';
import type { AlgebraOutcome } from '../../services/algebra/algebraTask';
import { ParameterForm } from './ParameterForm';

const FAILURE: AlgebraOutcome = { status: 'failed', reason: 'timeout', message: 'Took too long' };
const UNCHANGED: AlgebraOutcome = { status: 'unchanged', note: 'No change' };

/** Submits a form whose task runs until `resolveTask` is called. */
function submitForm() {
  let resolveRun: (outcome: AlgebraOutcome) => void;
  const run = () => new Promise<AlgebraOutcome>((resolve) => (resolveRun = resolve));
  const onClose = jest.fn();
  const { stores } = renderWithServices(
    <ParameterForm
      title="Integrate"
      submitLabel="Apply"
      target={createTarget('x')}
      fields={[]}
      initialTexts={{}}
      createTask={() => ({ label: 'Integrate', run })}
      onBack={jest.fn()}
      onClose={onClose}
    />,
    openTestSession(['x']),
  );
  fireEvent.press(screen.getByRole('button', { name: 'Apply' }));
  const resolveTask = (outcome: AlgebraOutcome) => act(async () => resolveRun(outcome));
  return { editor: stores.editor, onClose, resolveTask };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('shows a failure in the form', async () => {
  const { resolveTask } = submitForm();

  await resolveTask(FAILURE);

  expect(screen.getByText('Took too long')).toBeOnTheScreen();
});

it('shows a failure in the Editor if the form was closed first', async () => {
  const { editor, resolveTask } = submitForm();

  screen.unmount();
  await resolveTask(FAILURE);

  expect(editor.getState().notice).toMatchObject({ tone: 'error', message: 'Took too long' });
});

it('does not close a later sheet when its task ends', async () => {
  const { onClose, resolveTask } = submitForm();

  screen.unmount();
  await resolveTask(UNCHANGED);

  expect(onClose).not.toHaveBeenCalled();
});

it('confirms in the form that its task was cancelled', () => {
  submitForm();
  act(() => jest.advanceTimersByTime(2000));

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(screen.getByText(/^Integrate was cancelled/)).toBeOnTheScreen();
});

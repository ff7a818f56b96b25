import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { renderWithServices } from '../../../test/support/renderWithServices';
import { createTestApp } from '../../../test/support/testApp';
import { MathField } from './MathField';
import { MathForm } from './MathForm';

function Limits({ onSubmit }: { onSubmit: (limits: string[]) => void }) {
  const [lower, setLower] = useState('0');
  const [upper, setUpper] = useState('');
  return (
    <MathForm onSubmit={() => onSubmit([lower, upper])}>
      <MathField label="From" value={lower} onChange={setLower} />
      <MathField label="To" value={upper} onChange={setUpper} autoFocus />
    </MathForm>
  );
}

function renderForm() {
  const app = createTestApp();
  const onSubmit = jest.fn();
  renderWithServices(<Limits onSubmit={onSubmit} />, app);
  return { ...app, onSubmit };
}

function pressKeys(...names: string[]): void {
  names.forEach((name) => fireEvent.press(screen.getByLabelText(name)));
}

it('types in the focused field, and submits canonical source', () => {
  const { onSubmit } = renderForm();
  pressKeys('pi', 'Fraction', '2');
  fireEvent(screen.getByLabelText('From'), 'focus');
  pressKeys('1', 'Enter');
  expect(onSubmit).toHaveBeenCalledWith(['1', 'pi/2']);
});

it('gives screen readers the formula in words', () => {
  renderForm();
  pressKeys('x', 'Squared');
  expect(screen.getByLabelText('To')).toHaveAccessibilityValue({ text: 'x squared' });
});

it('shows a fault beside the field', () => {
  renderForm();
  pressKeys('x', 'Plus', 'Times');
  expect(screen.getByRole('alert')).toHaveTextContent('This × has nothing on its left');
});

it('pastes a formula as one operand', async () => {
  const { services } = renderForm();
  await services.clipboard.setText('a + b');
  pressKeys('2', 'Paste into To');
  await waitFor(() => expect(screen.getByLabelText('To')).toHaveDisplayValue('2*(a + b)'));
});

it('continues from a value that the form sets', () => {
  renderForm();
  fireEvent.changeText(screen.getByLabelText('To'), 'n');
  pressKeys('Squared');
  expect(screen.getByLabelText('To')).toHaveDisplayValue('n**2');
});

it('hides the keypad after Done', () => {
  renderForm();
  pressKeys('Done');
  expect(screen.queryByTestId('keypad')).toBeNull();
});

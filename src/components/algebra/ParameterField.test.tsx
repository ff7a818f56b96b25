import { fireEvent, render, screen } from '@testing-library/react-native';
import { ParameterField } from './ParameterField';

it.each([
  ['true', 'false'],
  ['false', 'true'],
])('changes an on-or-off option from %s to %s on a press', (text, expectedText) => {
  const onChange = jest.fn();
  render(
    <ParameterField
      definition={{ name: 'deep', label: 'Deep', kind: 'switch' }}
      text={text}
      error={null}
      autoFocus={false}
      onChange={onChange}
      onSubmit={jest.fn()}
    />,
  );

  fireEvent.press(screen.getByRole('checkbox', { name: 'Deep', checked: text === 'true' }));

  expect(onChange).toHaveBeenCalledWith(expectedText);
});

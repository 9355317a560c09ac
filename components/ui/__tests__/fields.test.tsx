import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { createFormControl, useForm, type Control, type FieldValues } from 'react-hook-form';

// Imported before the components, because it registers module mocks.
import { renderUi } from './renderUi';

import { DateField } from '../DateField';
import { MultipleChoiceChips } from '../MultipleChoiceChips';
import { TextField } from '../TextField';
import { TextListField } from '../TextListField';
import { TimeField } from '../TimeField';

jest.useFakeTimers();

type FieldProps = { control: Control; name: string; label: string };

function renderField(value: unknown, createField: (props: FieldProps) => ReactNode) {
  const form = createFormControl<FieldValues>({ defaultValues: { value } });
  function Form() {
    const { control } = useForm({ formControl: form.formControl });
    return createField({ control, name: 'value', label: 'Field' });
  }
  renderUi(<Form />);
  return form;
}

async function pressControl(role: 'button' | 'radio', name: string | RegExp) {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

test('a text field shows its error', () => {
  const form = renderField('', (props) => <TextField {...props} />);
  act(() => form.setError('value', { message: 'Enter a title.' }));
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a title.');
});

test('a text field’s counter counts an emoji once', () => {
  renderField('Hi 🎄', (props) => <TextField {...props} lengthLimit={10} />);
  expect(screen.getByText('4/10')).toBeOnTheScreen();
});

test('a date field stores the pressed day as YYYY-MM-DD', async () => {
  const form = renderField('2027-12-31', (props) => <DateField {...props} />);
  await pressControl('button', /^Field/);
  await pressControl('button', 'Next month');
  await pressControl('button', 'Jan 6, 2028');
  expect(form.getValues('value')).toBe('2028-01-06');
});

test('a date field disables the days after maxDate', async () => {
  renderField('2027-12-01', (props) => <DateField {...props} maxDate="2027-12-24" />);
  await pressControl('button', /^Field/);
  expect(screen.getByLabelText('Dec 24, 2027')).toBeEnabled();
  expect(screen.getByLabelText('Dec 25, 2027')).toBeDisabled();
});

test('a time field stores 12:30 AM as 00:30', async () => {
  const form = renderField('21:00', (props) => <TimeField {...props} />);
  await pressControl('button', /^Field/);
  for (const name of ['12', '30', 'AM']) await pressControl('radio', name);
  await pressControl('button', 'Set time');
  expect(form.getValues('value')).toBe('00:30');
});

test('a time field keeps its value when the picker is cancelled', async () => {
  const form = renderField('21:00', (props) => <TimeField {...props} />);
  await pressControl('button', /^Field/);
  await pressControl('button', 'One minute later');
  await pressControl('button', 'Cancel');
  expect(form.getValues('value')).toBe('21:00');
});

test('a text list keeps a blank row on screen but out of the value', async () => {
  const form = renderField(['Tape', 'String'], (props) => (
    <TextListField {...props} itemLabel="Prop" />
  ));
  await act(async () => fireEvent.changeText(screen.getByLabelText('Prop 1'), ' '));
  expect(screen.getByLabelText('Prop 2')).toHaveDisplayValue('String');
  expect(form.getValues('value')).toEqual(['String']);
});

test('a text list shows a value that the form sets', () => {
  const form = renderField(['Tape'], (props) => <TextListField {...props} itemLabel="Prop" />);
  act(() => form.setValue('value', ['Flour']));
  expect(screen.getByLabelText('Prop 1')).toHaveDisplayValue('Flour');
});

test('a full choice group disables only its unselected options', () => {
  const options = ['Art', 'Space'].map((label) => ({ label, value: label }));
  renderUi(
    <MultipleChoiceChips
      label="Interests"
      options={options}
      values={['Art']}
      maxCount={1}
      onChange={jest.fn()}
    />,
  );
  expect(screen.getByRole('checkbox', { name: 'Art' })).toBeEnabled();
  expect(screen.getByRole('checkbox', { name: 'Space' })).toBeDisabled();
});

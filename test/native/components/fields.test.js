import { zodResolver } from '@hookform/resolvers/zod';
import { createRequiredTextSchema, z } from '@pathchitra/functions/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import Button from '../../../app/components/Button.js';
import DateField from '../../../app/components/DateField.js';
import FormField from '../../../app/components/FormField.js';
import PasswordField from '../../../app/components/PasswordField.js';
import PickerField from '../../../app/components/PickerField.js';
import TextField from '../../../app/components/TextField.js';
import { pressButton } from '../support/queries.js';
import { renderScreen } from '../support/render.js';

const GRADES = [
  { value: '7', label: 'Class 7' },
  { value: '8', label: 'Class 8' },
];

function TopicForm({ schema }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ topic: schema })),
    defaultValues: { topic: '' },
  });
  return (
    <>
      <FormField control={control} name="topic" label="Topic" />
      <Button label="Submit" onPress={handleSubmit(() => {})} />
    </>
  );
}

async function submitEmptyForm(schema) {
  await renderScreen(() => <TopicForm schema={schema} />);
  await pressButton('Submit');
  return screen.findByRole('alert');
}

test('shows the translation of a validation message', async () => {
  expect(await submitEmptyForm(createRequiredTextSchema(120))).toHaveTextContent(
    'This is required.',
  );
});

test('announces a validation message', async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();

  await submitEmptyForm(createRequiredTextSchema(120));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('This is required.');
});

test("replaces the validation library's own message", async () => {
  expect(await submitEmptyForm(z.email())).toHaveTextContent('Check this entry.');
});

test('counts characters in Bangla digits for a Bangla user', async () => {
  await renderScreen(() => <TextField label="Topic" value="abc" maxLength={120} />, {
    language: 'bn',
  });

  expect(screen.getByText('৩/১২০')).toBeVisible();
});

test('reveals a password on request', async () => {
  await renderScreen(() => <PasswordField label="Password" value="secret" />);
  expect(screen.getByDisplayValue('secret')).toHaveProp('secureTextEntry', true);

  await pressButton('Show password');

  expect(screen.getByDisplayValue('secret')).toHaveProp('secureTextEntry', false);
});

test("selects an option in the sheet of iOS's picker", async () => {
  const onChange = jest.fn();
  await renderScreen(() => (
    <PickerField label="Class" options={GRADES} value="7" onChange={onChange} />
  ));

  await pressButton('Class: Class 7');
  fireEvent(screen.getByLabelText('Class'), 'valueChange', '8');

  expect(onChange).toHaveBeenCalledWith('8');
});

test('opens the calendar of an empty date field on today', async () => {
  await renderScreen(() => <DateField label="From" value={null} />);

  await pressButton('From');

  expect(screen.getByTestId('date-picker')).toHaveProp('dateKey', '2027-01-10');
});

test('keeps the keyboard open when the return key moves to the next field', async () => {
  await renderScreen(() => <TextField label="Name" enterKeyHint="next" />);

  expect(screen.getByLabelText('Name')).toHaveProp('submitBehavior', 'submit');
});

test("selects the initial date of iOS's calendar on Done", async () => {
  const onChange = jest.fn();
  await renderScreen(() => <DateField label="From" value={null} onChange={onChange} />);

  await pressButton('From');
  await pressButton('Done');

  expect(onChange).toHaveBeenCalledWith('2027-01-10');
});

import {screen, userEvent} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';
import {renderUi} from '../../../../test/renderUi';
import {Button} from '../controls/Button';
import {FormTextField} from './FormTextField';

function NameForm({onSave}: {onSave: (name: string) => void}) {
  const {control, handleSubmit} = useForm({defaultValues: {name: ''}});
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        required
        limits={{minLength: 2, maxLength: 3}}
      />
      <Button label="Save" onPress={handleSubmit(({name}) => onSave(name))} />
    </>
  );
}

async function submitName(name: string) {
  const onSave = jest.fn();
  await renderUi(<NameForm onSave={onSave} />);
  await userEvent.paste(screen.getByLabelText('Name'), name);
  await userEvent.press(screen.getByRole('button', {name: 'Save'}));
  return onSave;
}

test.each([
  ['  ', 'Fill in this field.'],
  ['a', 'Use at least 2 characters.'],
  ['abcd', 'Use 3 characters or fewer.'],
])('rejects %j and keeps the input', async (name, expected) => {
  const onSave = await submitName(name);
  expect(await screen.findByRole('alert')).toHaveTextContent(expected);
  expect(screen.getByLabelText('Name')).toHaveProp('value', name);
  expect(onSave).not.toHaveBeenCalled();
});

test('counts an emoji as one character', async () => {
  const onSave = await submitName('🍕🍕🍕');
  expect(onSave).toHaveBeenCalledWith('🍕🍕🍕');
});

import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {createSubmitHandler} from '../../../shared/api';
import {Column, SubmitButton} from '../../../shared/ui';
import {useRequestCode, type CodePurpose} from '../hooks/useRequestCode';
import {EmailField} from './fields';

interface Props {
  purpose: CodePurpose;
  initialEmail: string;
  onSent(email: string): void;
}

export function RequestCodeForm({purpose, initialEmail, onSent}: Props) {
  const {t} = useTranslation('auth');
  const requestCode = useRequestCode(purpose);
  const form = useForm({defaultValues: {email: initialEmail}});
  const submit = createSubmitHandler(form, async ({email}) => {
    await requestCode.mutateAsync(email);
    onSent(email.trim());
  });

  return (
    <Column gap="lg">
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <SubmitButton
        control={form.control}
        label={t(`${purpose}.send`)}
        onPress={submit}
      />
    </Column>
  );
}

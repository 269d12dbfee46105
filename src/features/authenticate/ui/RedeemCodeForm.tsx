import {useEffect, useEffectEvent} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../../entities/session';
import {createSubmitHandler, useApi} from '../../../shared/api';
import {Column, SubmitButton} from '../../../shared/ui';
import {CodeField} from './fields';

interface Props {
  email: string;
  /** The code of a link, which is submitted at once. */
  linkCode?: string;
}

export function RedeemCodeForm({email, linkCode}: Props) {
  const {t} = useTranslation('auth');
  const api = useApi();
  const {signIn} = useSession();
  const form = useForm({defaultValues: {code: linkCode ?? ''}});
  const submit = createSubmitHandler(form, async ({code}) => {
    const body = {email, code: code.trim()};
    await signIn(await api.post('/auth/magic-link/redeem', {body}));
  });

  const submitLinkCode = useEffectEvent(submit);
  useEffect(() => {
    if (linkCode) {
      submitLinkCode();
    }
  }, [linkCode]);

  return (
    <Column gap="lg">
      <CodeField control={form.control} name="code" onSubmitEditing={submit} />
      <SubmitButton
        control={form.control}
        label={t('signIn.submit')}
        onPress={submit}
      />
    </Column>
  );
}

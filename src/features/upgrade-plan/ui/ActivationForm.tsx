import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {createSubmitHandler, limits} from '../../../shared/api';
import {
  Button,
  Column,
  FormError,
  FormTextField,
  Text,
} from '../../../shared/ui';
import {useRedeemReceipt} from '../hooks/useEntitlement';
import {TeamIdRow} from './TeamIdRow';

interface Props {
  teamId: string;
  /** Receives a code that the server has accepted, or `null` on Cancel. */
  onFinish(code: string | null): void;
}

export function ActivationForm({teamId, onFinish}: Props) {
  const {t} = useTranslation(['billing', 'common']);
  const redeemReceipt = useRedeemReceipt();
  const form = useForm({defaultValues: {receipt: ''}});
  const {isSubmitting} = form.formState;

  // Redeeming here keeps a mistyped code in its field and out of Billing's storage.
  const submit = createSubmitHandler(form, async ({receipt}) => {
    await redeemReceipt(teamId, receipt);
    onFinish(receipt);
  });

  return (
    <Column>
      <Text role="heading" variant="headline">
        {t('activation.title')}
      </Text>
      <Text variant="small" color="textSecondary">
        {t('activation.message')}
      </Text>
      <TeamIdRow teamId={teamId} />
      <FormTextField
        control={form.control}
        name="receipt"
        label={t('activation.field')}
        required
        limits={limits.RedeemReceiptRequest.receipt}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <FormError control={form.control} />
      <Button
        label={t('activation.submit')}
        busy={isSubmitting}
        onPress={submit}
      />
      <Button
        compact
        variant="text"
        label={t('common:actions.cancel')}
        disabled={isSubmitting}
        onPress={() => onFinish(null)}
      />
    </Column>
  );
}

import type {ReactNode} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {createSubmitHandler} from '../../../shared/api';
import {useAppNavigation} from '../../../shared/navigation';
import {
  Button,
  Column,
  FormError,
  makeStyles,
  ScrollBody,
  useDiscardGuard,
  useSnackbar,
} from '../../../shared/ui';

interface Props<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  save: (values: Values) => Promise<unknown>;
  savedMessage: string;
  onRefresh: () => Promise<unknown>;
  children: ReactNode;
}

/** Scrolling fields above a pinned Save button. A successful save leaves the screen. */
export function SettingsForm<Values extends FieldValues>({
  form,
  save,
  savedMessage,
  onRefresh,
  children,
}: Props<Values>) {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {showMessage} = useSnackbar();
  const {isDirty, isSubmitting} = form.formState;
  const {allowLeave} = useDiscardGuard(isDirty);

  const submit = createSubmitHandler(form, async values => {
    await save(values);
    showMessage(savedMessage);
    allowLeave();
    navigation.goBack();
  });

  return (
    <>
      <ScrollBody onRefresh={onRefresh}>{children}</ScrollBody>
      <Column style={styles.footer}>
        <FormError control={form.control} />
        <Button
          label={t('actions.save')}
          busy={isSubmitting}
          disabled={!isDirty}
          onPress={submit}
        />
      </Column>
    </>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  footer: {paddingBottom: spacing.md},
}));

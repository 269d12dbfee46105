import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {createSubmitHandler} from '../../../shared/api';
import {useAppNavigation} from '../../../shared/navigation';
import {
  Button,
  Checkbox,
  Column,
  FormError,
  ListGroup,
  ListRow,
  makeStyles,
  Sheet,
  Text,
  useSnackbar,
} from '../../../shared/ui';
import {useRemoveMember, type Member} from '../hooks/useMembers';

interface Props {
  member: Member;
  visible: boolean;
  onDismiss(): void;
}

export function RemoveMemberSheet({member, visible, onDismiss}: Props) {
  const styles = useStyles();
  const {t} = useTranslation('settings');
  const navigation = useAppNavigation();
  const {showMessage} = useSnackbar();
  const {mutateAsync: removeMember} = useRemoveMember();
  const {id: memberId, displayName: name} = member;
  const form = useForm({defaultValues: {regenerateInviteCode: false}});
  const {field} = useController({
    control: form.control,
    name: 'regenerateInviteCode',
  });
  const submit = createSubmitHandler(form, async values => {
    await removeMember({memberId, ...values});
    onDismiss();
    showMessage(t('remove.done', {name}));
  });

  function openTrainingRecord() {
    onDismiss();
    navigation.navigate('TrainingRecord', {memberId});
  }

  return (
    <Sheet
      visible={visible}
      title={t('remove.title', {name})}
      onDismiss={onDismiss}
      footer={
        <>
          <FormError control={form.control} />
          <Button
            variant="danger"
            label={t('remove.confirm')}
            busy={form.formState.isSubmitting}
            onPress={submit}
          />
        </>
      }>
      <Text color="textSecondary">{t('remove.message')}</Text>
      <Column style={styles.rows}>
        <ListGroup>
          <ListRow
            icon="file-download-outline"
            title={t('remove.record')}
            subtitle={t('remove.recordHint')}
            onPress={openTrainingRecord}
          />
          <Checkbox
            title={t('remove.regenerate')}
            subtitle={t('remove.regenerateHint')}
            checked={field.value}
            onChange={field.onChange}
          />
        </ListGroup>
      </Column>
    </Sheet>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  // Rows have their own padding, so this cancels the sheet's.
  rows: {marginHorizontal: -spacing.lg},
}));

import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Team} from '../../../entities/team';
import {createSubmitHandler, limits, useApi} from '../../../shared/api';
import {
  Button,
  FormError,
  FormTextField,
  ListRow,
  Sheet,
  Text,
  useSnackbar,
} from '../../../shared/ui';
import {useCloseTeam} from '../hooks/useCloseTeam';

function DeleteTeamForm({team: {id: teamId, name: teamName}}: {team: Team}) {
  const {t} = useTranslation('settings');
  const api = useApi();
  const closeTeam = useCloseTeam();
  const {showMessage} = useSnackbar();
  const form = useForm({defaultValues: {name: ''}});
  const submit = createSubmitHandler(form, async query => {
    await api.delete('/teams/{teamId}', {path: {teamId}, query});
    closeTeam(teamId);
    showMessage(t('deleteTeam.done', {teamName}));
  });

  return (
    <>
      <Text color="textSecondary">{t('deleteTeam.message')}</Text>
      <FormTextField
        required
        control={form.control}
        name="name"
        label={t('deleteTeam.name')}
        hint={t('deleteTeam.nameHint', {teamName})}
        limits={limits.UpdateTeamRequest.name}
        autoCorrect={false}
        returnKeyType="done"
      />
      <FormError control={form.control} />
      <Button
        variant="danger"
        label={t('deleteTeam.confirm')}
        busy={form.formState.isSubmitting}
        onPress={submit}
      />
    </>
  );
}

export function DeleteTeamRow({team}: {team: Team}) {
  const {t} = useTranslation('settings');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="trash-can-outline"
        tone="error"
        titleColor="error"
        title={t('deleteTeam.action')}
        trailing={null}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('deleteTeam.title', {teamName: team.name})}
        onDismiss={() => setIsOpen(false)}>
        <DeleteTeamForm team={team} />
      </Sheet>
    </>
  );
}

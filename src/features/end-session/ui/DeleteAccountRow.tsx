import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../../entities/session';
import {ApiError} from '../../../shared/api';
import {translateError} from '../../../shared/i18n';
import {formatList} from '../../../shared/lib';
import {
  Banner,
  Button,
  ListRow,
  Sheet,
  Text,
  useSnackbar,
} from '../../../shared/ui';
import {useSoleAdminTeams} from '../hooks/useSoleAdminTeams';

function LastAdminBanner() {
  const {t} = useTranslation('profile');
  const teamNames = useSoleAdminTeams().map(({name}) => name);
  const count = teamNames.length;
  return (
    <Banner
      tone="error"
      title={t('deleteAccount.lastAdminTitle', {
        count,
        teamNames: formatList(teamNames),
      })}
      message={t('deleteAccount.lastAdminMessage', {count})}
    />
  );
}

function DeletionError({error}: {error: Error}) {
  return error instanceof ApiError && error.code === 'last_admin' ? (
    <LastAdminBanner />
  ) : (
    <Banner tone="error" message={translateError(error)} />
  );
}

function DeletionConfirmation({onCancel}: {onCancel(): void}) {
  const {t} = useTranslation(['profile', 'common']);
  const {showMessage} = useSnackbar();
  const {mutate, error, isPending} = useMutation({
    mutationFn: useSession().deleteAccount,
    onSuccess: () => showMessage(t('deleteAccount.done')),
  });
  return (
    <>
      <Text color="textSecondary">{t('deleteAccount.message')}</Text>
      {error && <DeletionError error={error} />}
      <Button
        variant="danger"
        label={t('deleteAccount.confirm')}
        busy={isPending}
        onPress={mutate}
      />
      <Button
        variant="secondary"
        label={t('common:actions.cancel')}
        disabled={isPending}
        onPress={onCancel}
      />
    </>
  );
}

export function DeleteAccountRow() {
  const {t} = useTranslation('profile');
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <ListRow
        icon="trash-can-outline"
        tone="error"
        titleColor="error"
        title={t('deleteAccount.action')}
        trailing={null}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('deleteAccount.title')}
        onDismiss={closeSheet}>
        <DeletionConfirmation onCancel={closeSheet} />
      </Sheet>
    </>
  );
}

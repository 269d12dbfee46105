import {useTranslation} from 'react-i18next';
import {useTeams} from '../../entities/team';
import {InviteCard, useInviteActions} from '../../features/invite-staff';
import {Button, QueryView, Screen, StackHeader} from '../../shared/ui';

export function InviteScreen() {
  const {t} = useTranslation('settings');
  const query = useTeams();
  const {copyCode, shareInvite, regenerateCode, isRegenerating} =
    useInviteActions();
  return (
    <Screen
      header={<StackHeader title={t('invite.title')} />}
      footer={
        <Button
          icon="share-variant"
          label={t('invite.share')}
          onPress={shareInvite}
        />
      }
      onRefresh={query.refetch}>
      <QueryView query={query}>{() => <InviteCard />}</QueryView>
      <Button
        variant="secondary"
        icon="content-copy"
        label={t('invite.copy')}
        onPress={copyCode}
      />
      <Button
        compact
        variant="text"
        icon="refresh"
        label={t('invite.regenerate')}
        busy={isRegenerating}
        onPress={regenerateCode}
      />
    </Screen>
  );
}

import {useTranslation} from 'react-i18next';
import {JoinTeamForm} from '../../features/join-team';
import type {StackScreenProps} from '../../shared/navigation';
import {FormIntro, Screen, StackHeader} from '../../shared/ui';

export function JoinTeamScreen({route}: StackScreenProps<'JoinTeam'>) {
  const {t} = useTranslation('teams');
  const code = route.params?.code;
  return (
    <Screen header={<StackHeader />}>
      <FormIntro
        icon="account-multiple-plus-outline"
        title={t('join.title')}
        message={t(code ? 'join.linkMessage' : 'join.message')}
      />
      <JoinTeamForm key={code} initialCode={code} />
    </Screen>
  );
}

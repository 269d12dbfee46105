import {useTranslation} from 'react-i18next';
import {CreateTeamForm} from '../../features/create-team';
import {FormIntro, Screen, StackHeader} from '../../shared/ui';

export function CreateTeamScreen() {
  const {t} = useTranslation('teams');
  return (
    <Screen header={<StackHeader />}>
      <FormIntro
        icon="store-plus-outline"
        title={t('create.title')}
        message={t('create.message')}
      />
      <CreateTeamForm />
    </Screen>
  );
}

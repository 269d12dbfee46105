import {useTranslation} from 'react-i18next';
import {TeamDetailsForm} from '../../features/manage-team';
import {OfflineBanner, Screen, StackHeader} from '../../shared/ui';

export function TeamDetailsScreen() {
  const {t} = useTranslation('settings');
  return (
    <Screen header={<StackHeader title={t('details.title')} />}>
      <OfflineBanner />
      <TeamDetailsForm />
    </Screen>
  );
}

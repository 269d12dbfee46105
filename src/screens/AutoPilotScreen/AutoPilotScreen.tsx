import {useTranslation} from 'react-i18next';
import {useCycleSettings} from '../../entities/cycle';
import {AutoPilotForm} from '../../features/edit-cycle-settings';
import {ProGate} from '../../features/upgrade-plan';
import {QueryView, Screen, Skeleton, StackHeader} from '../../shared/ui';

export function AutoPilotScreen() {
  const {t} = useTranslation('cycleSettings');
  const query = useCycleSettings();
  return (
    <Screen
      scroll={false}
      header={<StackHeader title={t('autoPilot.title')} />}>
      <ProGate feature="autoPilot">
        <QueryView query={query} skeleton={<Skeleton heights={[100, 200]} />}>
          {settings => (
            <AutoPilotForm settings={settings} onRefresh={query.refetch} />
          )}
        </QueryView>
      </ProGate>
    </Screen>
  );
}

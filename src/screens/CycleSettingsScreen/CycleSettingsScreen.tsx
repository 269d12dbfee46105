import {useTranslation} from 'react-i18next';
import {useCycleSettings} from '../../entities/cycle';
import {CycleRulesForm} from '../../features/edit-cycle-settings';
import {QueryView, Screen, Skeleton, StackHeader} from '../../shared/ui';

export function CycleSettingsScreen() {
  const {t} = useTranslation('cycleSettings');
  const query = useCycleSettings();
  return (
    <Screen scroll={false} header={<StackHeader title={t('title')} />}>
      <QueryView
        query={query}
        skeleton={<Skeleton heights={[150, 80, 56, 56]} />}>
        {settings => (
          <CycleRulesForm settings={settings} onRefresh={query.refetch} />
        )}
      </QueryView>
    </Screen>
  );
}

import {useTranslation} from 'react-i18next';
import {useActiveTeam} from '../../entities/team';
import {
  ProBenefits,
  PurchasePanel,
  TeamIdRow,
  useEntitlement,
} from '../../features/upgrade-plan';
import {
  Card,
  QueryView,
  Screen,
  Skeleton,
  StackHeader,
  Text,
} from '../../shared/ui';
import {PlanCard} from './components/PlanCard';

export function SubscriptionScreen() {
  const {t} = useTranslation('billing');
  const team = useActiveTeam();
  const query = useEntitlement(team.id);
  return (
    <Screen
      header={<StackHeader title={t('subscription.title')} />}
      onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<Skeleton heights={[130, 340, 72]} />}>
        {entitlement => (
          <>
            <PlanCard entitlement={entitlement} />
            <Card>
              <PurchasePanel team={team}>
                <Text role="heading" variant="section">
                  {t(
                    entitlement.pro
                      ? 'subscription.included'
                      : 'subscription.offered',
                  )}
                </Text>
                <ProBenefits />
              </PurchasePanel>
            </Card>
            <Card>
              <TeamIdRow teamId={team.id} />
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

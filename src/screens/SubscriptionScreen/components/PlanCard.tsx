import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../shared/api';
import {formatFullDate} from '../../../shared/lib';
import {Banner, Column, SummaryCard, Text} from '../../../shared/ui';

export function PlanCard({entitlement}: {entitlement: Schemas['Entitlement']}) {
  const {t} = useTranslation('billing');
  const {pro, expiresAt} = entitlement;
  const date = expiresAt && formatFullDate(expiresAt);
  const proDetail = date
    ? t('subscription.activeUntil', {date})
    : t('subscription.active');
  return (
    <>
      <SummaryCard>
        <Column gap="xs">
          <Text variant="smallStrong" color="onFill">
            {t('subscription.currentPlan')}
          </Text>
          <Text variant="title" color="onFill">
            {t(pro ? 'proName' : 'subscription.free')}
          </Text>
          <Text variant="small" color="onFill">
            {pro ? proDetail : t('subscription.freeDetail')}
          </Text>
        </Column>
      </SummaryCard>
      {!pro && date && (
        <Banner tone="warning" message={t('subscription.lapsed', {date})} />
      )}
    </>
  );
}

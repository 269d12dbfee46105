import {useTranslation} from 'react-i18next';
import {useCurrentUser} from '../../../entities/session';
import {restaurantTypeIcons, useActiveTeam} from '../../../entities/team';
import {useProGate} from '../../../features/upgrade-plan';
import {formatFullDate} from '../../../shared/lib';
import {useAppNavigation} from '../../../shared/navigation';
import {ListGroup, ListRow, SectionTitle} from '../../../shared/ui';

export function TeamSection() {
  const {t} = useTranslation(['settings', 'teams']);
  const navigation = useAppNavigation();
  const {displayName} = useCurrentUser();
  const {name, restaurantType, proExpiresAt} = useActiveTeam();
  const {isPro} = useProGate();
  const proPlan = proExpiresAt
    ? t('rows.proPlanUntil', {date: formatFullDate(proExpiresAt)})
    : t('rows.proPlan');
  return (
    <>
      <SectionTitle title={t('sections.team')} />
      <ListGroup>
        <ListRow
          icon={restaurantTypeIcons[restaurantType]}
          title={t('details.title')}
          subtitle={`${name} · ${t(`teams:restaurantTypes.${restaurantType}`)}`}
          onPress={() => navigation.navigate('TeamDetails')}
        />
        <ListRow
          icon="creation"
          tone="warning"
          title={t('rows.subscription')}
          subtitle={isPro ? proPlan : t('rows.freePlan')}
          onPress={() => navigation.navigate('Subscription')}
        />
        <ListRow
          icon="account-outline"
          title={t('teams:choice.profile')}
          subtitle={displayName}
          onPress={() => navigation.navigate('Profile')}
        />
      </ListGroup>
    </>
  );
}

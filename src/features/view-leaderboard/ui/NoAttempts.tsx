import {useTranslation} from 'react-i18next';
import {useActiveTeam} from '../../../entities/team';
import type {Schemas} from '../../../shared/api';
import {openContentTab, useAppNavigation} from '../../../shared/navigation';
import {EmptyState} from '../../../shared/ui';

/** The open cycle's empty state, with the step that leads to a first attempt. */
export function NoAttempts({cycle, entries}: Schemas['Leaderboard']) {
  const {t} = useTranslation('leaderboard');
  const navigation = useAppNavigation();
  const isAdmin = useActiveTeam().role === 'admin';

  const getNextStep = () => {
    if (cycle.requiredCount === 0) {
      const action = {
        label: t('empty.nothingDueAction'),
        onPress: () => openContentTab(navigation, 'quizzes'),
      };
      return {
        message: t('empty.nothingDueMessage'),
        action: isAdmin ? action : undefined,
      };
    }
    if (isAdmin) {
      const action = {
        label: t('empty.noStaffAction'),
        onPress: () => navigation.navigate('Invite'),
      };
      return {
        message: t('empty.adminMessage'),
        action: entries.length === 0 ? action : undefined,
      };
    }
    return {
      message: t('empty.staffMessage'),
      action: {
        label: t('empty.staffAction'),
        onPress: () => navigation.popTo('Tabs', {screen: 'StaffHome'}),
      },
    };
  };

  return (
    <EmptyState
      icon="trophy-outline"
      title={t('empty.title')}
      {...getNextStep()}
    />
  );
}

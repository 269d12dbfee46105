import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../shared/api';
import {openContentTab, useAppNavigation} from '../../../shared/navigation';
import {ListGroup, ListRow, type IconName} from '../../../shared/ui';
import {HeadlineCard} from './HeadlineCard';

type Setup = Schemas['SetupChecklist'];

const STEPS: {key: keyof Setup; icon: IconName}[] = [
  {key: 'hasQuestions', icon: 'pencil-outline'},
  {key: 'hasActiveQuiz', icon: 'cards-outline'},
  {key: 'hasStaff', icon: 'account-plus-outline'},
  {key: 'hasAttempt', icon: 'gesture-swipe-horizontal'},
];

export function SetupChecklist({setup}: {setup: Setup}) {
  const {t} = useTranslation('overview');
  const navigation = useAppNavigation();
  const doneCount = STEPS.filter(({key}) => setup[key]).length;
  const actions: Record<keyof Setup, () => void> = {
    hasQuestions: () => navigation.navigate('StarterPacks'),
    hasActiveQuiz: () => openContentTab(navigation, 'quizzes'),
    hasStaff: () => navigation.navigate('Invite'),
    hasAttempt: () => navigation.navigate('Invite'),
  };
  return (
    <>
      <HeadlineCard
        count={doneCount}
        total={STEPS.length}
        title={t('setup.title')}
        subtitle={t('setup.progress', {doneCount, stepCount: STEPS.length})}
      />
      <ListGroup>
        {STEPS.map(({key, icon}) =>
          setup[key] ? (
            <ListRow
              key={key}
              icon="check"
              tone="success"
              title={t(`setup.${key}.title`)}
              subtitle={t('setup.done')}
            />
          ) : (
            <ListRow
              key={key}
              icon={icon}
              title={t(`setup.${key}.title`)}
              subtitle={t(`setup.${key}.subtitle`)}
              onPress={actions[key]}
            />
          ),
        )}
      </ListGroup>
    </>
  );
}

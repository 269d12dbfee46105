import {useTranslation} from 'react-i18next';
import {QuizPlayer, useDeck, useOpenedAttempt} from '../../features/take-quiz';
import type {StackScreenProps} from '../../shared/navigation';
import {
  EmptyState,
  QueryView,
  Screen,
  Skeleton,
  StackHeader,
} from '../../shared/ui';

export function QuizScreen({navigation, route}: StackScreenProps<'Quiz'>) {
  const {t} = useTranslation(['quiz', 'common']);
  const {mode, quizId} = route.params;
  const {deck, query} = useDeck(mode, quizId);
  const attempt = useOpenedAttempt(deck);

  if (attempt) {
    const {clientId} = attempt;
    return (
      <QuizPlayer
        openedAttempt={attempt}
        onClose={navigation.goBack}
        onFinish={() => navigation.replace('Results', {clientId})}
      />
    );
  }
  return (
    <Screen header={<StackHeader />}>
      <QueryView<unknown>
        query={query}
        skeleton={<Skeleton heights={[420, 64]} />}>
        {() => (
          <EmptyState
            icon="cards-outline"
            title={t(`empty.${mode}.title`)}
            message={t(`empty.${mode}.message`)}
            action={{
              label: t('common:actions.done'),
              onPress: navigation.goBack,
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}

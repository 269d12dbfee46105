import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {getResult, useLocalAttempts} from '../../entities/attempt';
import {useHome} from '../../entities/home';
import type {StackScreenProps} from '../../shared/navigation';
import {Button, Celebration, EmptyState, Screen} from '../../shared/ui';
import {MissedCards} from './components/MissedCards';
import {ResultTiles} from './components/ResultTiles';
import {ScoreSummary} from './components/ScoreSummary';

/** Below this screen height, at 100 % text size, only Done stays pinned. */
const MIN_HEIGHT_FOR_TWO_BUTTONS = 600;

export function ResultsScreen({
  navigation,
  route,
}: StackScreenProps<'Results'>) {
  const {t} = useTranslation(['quiz', 'common']);
  const attempt = useLocalAttempts().find(
    ({clientId}) => clientId === route.params.clientId,
  );
  const isCounted =
    attempt !== undefined && getResult(attempt)?.kind === 'counted';
  const {data: home} = useHome({enabled: isCounted});
  const {height, fontScale} = useWindowDimensions();
  const done = {label: t('common:actions.done'), onPress: navigation.goBack};

  if (!attempt) {
    return (
      <Screen>
        <EmptyState
          icon="cards-outline"
          title={t('results.unavailable')}
          action={done}
        />
      </Screen>
    );
  }

  const {mode, quiz} = attempt;
  const progress = isCounted ? home?.progress : undefined;
  const isTall = height / fontScale >= MIN_HEIGHT_FOR_TWO_BUTTONS;
  const againButton = (
    <Button
      variant="secondary"
      label={t(`results.again.${mode}`)}
      onPress={() => navigation.replace('Quiz', {mode, quizId: quiz?.id})}
    />
  );
  const footer = (
    <>
      <Button {...done} />
      {isTall && againButton}
    </>
  );
  return (
    <Screen footer={footer}>
      {progress?.isGoalMet && <Celebration />}
      <ScoreSummary attempt={attempt} progress={progress} />
      <ResultTiles attempt={attempt} />
      <MissedCards attempt={attempt} />
      {!isTall && againButton}
    </Screen>
  );
}

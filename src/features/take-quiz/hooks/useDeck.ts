import {skipToken, useQuery} from '@tanstack/react-query';
import type {Deck, QuizMode} from '../../../entities/attempt';
import {useHome} from '../../../entities/home';
import {useActiveTeam} from '../../../entities/team';
import {buildTeamKey, useApi, type Schemas} from '../../../shared/api';

function usePreview(teamId: string, quizId: string | undefined) {
  const api = useApi();
  return useQuery({
    queryKey: buildTeamKey(teamId, 'content', 'preview', quizId),
    queryFn: quizId
      ? ({signal}) =>
          api.get('/teams/{teamId}/quizzes/{quizId}/preview', {
            path: {teamId, quizId},
            signal,
          })
      : skipToken,
    // A preview must show the latest edit, so it is never served from the cache.
    gcTime: 0,
    meta: {persistence: 'none'},
  });
}

function describeQuiz(source: Schemas['QuizCards'] | undefined) {
  if (!source) {
    return {cards: []};
  }
  const {id, version, title, cards} = source;
  return {quiz: {id, version, title}, cards};
}

/**
 * Returns the deck to play and the query it comes from. The deck has no cards
 * while that query has no data, and when the quiz is not available.
 */
export function useDeck(mode: QuizMode, quizId: string | undefined) {
  const teamId = useActiveTeam().id;
  const isPreview = mode === 'preview';
  const preview = usePreview(teamId, isPreview ? quizId : undefined);
  const home = useHome({enabled: !isPreview});

  function buildDeck(): Deck {
    if (isPreview) {
      return {mode, teamId, ...describeQuiz(preview.data)};
    }
    const content =
      mode === 'review'
        ? {cards: home.data?.review.cards ?? []}
        : describeQuiz(home.data?.quizzes.find(quiz => quiz.id === quizId));
    return {mode, teamId, cycleId: home.data?.cycle.id, ...content};
  }

  return {deck: buildDeck(), query: isPreview ? preview : home};
}

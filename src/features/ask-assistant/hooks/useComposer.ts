import {useState} from 'react';
import {limits} from '../../../shared/api';
import {translateError} from '../../../shared/i18n';
import {countCharacters} from '../../../shared/lib';
import {useServices} from '../../../shared/services';
import {useAskQuestion} from './queries';

export const MAX_QUESTION_LENGTH =
  limits.AskAssistantRequest.question.maxLength;

export type ComposerState = ReturnType<typeof useComposer>;

/** Holds the text being typed and sends it. A failed send restores the text. */
export function useComposer(hasQuota: boolean) {
  const {screenReader} = useServices();
  const askQuestion = useAskQuestion();
  const [text, setText] = useState('');
  const question = text.trim();
  const characterCount = countCharacters(question);
  const isTooLong = characterCount > MAX_QUESTION_LENGTH;
  const canSend =
    hasQuota && question !== '' && !isTooLong && !askQuestion.isPending;

  function sendQuestion() {
    if (!canSend) {
      return;
    }
    setText('');
    askQuestion.mutate(question, {
      onSuccess: message => screenReader.announce(message.answer),
      onError: () => setText(newText => `${question} ${newText}`.trim()),
    });
  }

  function getErrorMessage() {
    if (isTooLong) {
      return translateError('too_long', MAX_QUESTION_LENGTH);
    }
    return askQuestion.isError ? translateError(askQuestion.error) : undefined;
  }

  return {
    text,
    setText,
    characterCount,
    canSend,
    sendQuestion,
    errorMessage: getErrorMessage(),
    pendingQuestion: askQuestion.isPending ? askQuestion.variables : undefined,
  };
}

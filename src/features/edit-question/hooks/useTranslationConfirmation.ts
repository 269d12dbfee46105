import {useEffect} from 'react';
import type {QuestionFormApi} from '../model/formValues';

/** Editing the original clears `confirmTranslation`, so it has to be ticked again. */
export function useTranslationConfirmation({
  subscribe,
  setValue,
}: QuestionFormApi) {
  useEffect(
    () =>
      subscribe({
        name: ['statement', 'answer', 'explanation', 'language'],
        exact: true,
        formState: {values: true},
        callback: ({type, values}) => {
          if (type === 'change' && values.confirmTranslation) {
            setValue('confirmTranslation', false, {shouldDirty: true});
          }
        },
      }),
    [subscribe, setValue],
  );
}

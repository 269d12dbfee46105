import {useTranslation} from 'react-i18next';
import {Button} from '../../../shared/ui';
import type {DraftReview} from '../hooks/useDraftReview';

export function UndoButton({review}: {review: DraftReview}) {
  const {t} = useTranslation('documents');
  const lastDecision = review.decisions.at(-1);
  return (
    lastDecision && (
      <Button
        compact
        variant="text"
        icon="undo"
        label={t(`review.undo.${lastDecision.status}`)}
        busy={review.undo.isPending}
        disabled={review.isSaving}
        onPress={() => review.undo.mutate(lastDecision)}
      />
    )
  );
}

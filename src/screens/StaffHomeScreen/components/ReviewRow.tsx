import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../shared/api';
import {useAppNavigation} from '../../../shared/navigation';
import {ListGroup, ListRow} from '../../../shared/ui';

function getSubtitleKey({cards, learningCount}: Schemas['ReviewDeck']) {
  if (learningCount === 0) {
    return 'known';
  }
  return learningCount === cards.length ? 'learning' : 'mixed';
}

export function ReviewRow({review}: {review: Schemas['ReviewDeck']}) {
  const {t} = useTranslation('home');
  const navigation = useAppNavigation();
  return (
    <ListGroup>
      <ListRow
        icon="refresh"
        tone="warning"
        title={t('review.title', {count: review.cards.length})}
        subtitle={t(`review.${getSubtitleKey(review)}`, {
          count: review.learningCount,
        })}
        onPress={() => navigation.navigate('Quiz', {mode: 'review'})}
      />
    </ListGroup>
  );
}

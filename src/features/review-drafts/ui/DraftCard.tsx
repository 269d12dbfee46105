import {useTranslation} from 'react-i18next';
import type {Draft} from '../../../entities/document';
import {SourceCard} from '../../../entities/question';
import {
  Banner,
  Card,
  Chip,
  Column,
  IconButton,
  makeStyles,
  Row,
  SegmentedControl,
  Text,
} from '../../../shared/ui';
import type {DraftReview} from '../hooks/useDraftReview';

interface Props {
  draft: Draft;
  review: DraftReview;
}

export function DraftCard({draft, review}: Props) {
  const styles = useStyles();
  const {t} = useTranslation(['documents', 'common']);
  const {flipAnswer, isSaving} = review;
  const answer = flipAnswer.isPending
    ? !flipAnswer.variables.answer
    : draft.answer;
  return (
    <>
      {draft.needsReview && (
        <Banner tone="warning" message={t('review.outdated')} />
      )}
      <Card style={styles.card}>
        <Row style={styles.labels}>
          <Row fill wrap>
            <Chip label={draft.topicName} />
            <Chip label={t('review.draft')} tone="warning" />
          </Row>
          <IconButton
            icon="pencil-outline"
            color="primary"
            label={t('review.edit')}
            disabled={isSaving}
            onPress={() => review.openEditor(draft)}
          />
        </Row>
        <Text role="heading" aria-live="polite" variant="headline">
          {draft.statement}
        </Text>
        <SegmentedControl
          label={t('review.answer')}
          options={[
            {value: true, label: t('common:true')},
            {value: false, label: t('common:false')},
          ]}
          value={answer}
          onChange={value =>
            value !== answer && !isSaving && flipAnswer.mutate(draft)
          }
        />
        {draft.explanation !== '' && (
          <Column gap="none">
            <Text variant="caption" color="textSecondary">
              {t('review.explanation')}
            </Text>
            <Text>{draft.explanation}</Text>
          </Column>
        )}
      </Card>
      {draft.source && <SourceCard source={draft.source} />}
    </>
  );
}

const useStyles = makeStyles(({radii, spacing}) => ({
  card: {gap: spacing.md, padding: spacing.xl, borderRadius: radii.large},
  // The edit button's touch target extends into the card's padding.
  labels: {marginVertical: -spacing.sm, marginRight: -spacing.md},
}));

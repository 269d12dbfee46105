import {useTranslation} from 'react-i18next';
import type {Draft} from '../../../entities/document';
import {Button, makeStyles, Row} from '../../../shared/ui';
import type {Decision, DraftReview} from '../hooks/useDraftReview';

interface Props {
  draft: Draft;
  review: DraftReview;
}

export function DecisionButtons({draft, review: {decide, isSaving}}: Props) {
  const styles = useStyles();
  const {t} = useTranslation('documents');
  const buildProps = (status: Decision['status']) => ({
    busy: decide.isPending && decide.variables.status === status,
    disabled: isSaving,
    onPress: () => decide.mutate({draft, status}),
    style: styles.button,
  });
  return (
    <Row wrap gap="md" align="stretch">
      <Button
        {...buildProps('discarded')}
        variant="dangerSecondary"
        label={t('review.discard')}
      />
      <Button
        {...buildProps('approved')}
        icon="check"
        label={t('review.approve')}
      />
    </Row>
  );
}

const useStyles = makeStyles(() => ({button: {flexGrow: 1, minWidth: '45%'}}));

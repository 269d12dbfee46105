import {useTranslation} from 'react-i18next';
import {
  Column,
  makeStyles,
  ProgressBar,
  StackHeader,
  Text,
} from '../../../shared/ui';

interface Props {
  decidedCount: number;
  remainingCount: number;
}

export function ReviewHeader({decidedCount, remainingCount}: Props) {
  const styles = useStyles();
  const {t} = useTranslation('documents');
  if (remainingCount === 0) {
    return <StackHeader title={t('review.title')} />;
  }
  const position = decidedCount + 1;
  const total = decidedCount + remainingCount;
  return (
    <Column gap="xs" style={styles.header}>
      <StackHeader
        title={t('review.title')}
        actions={
          <Text variant="small" color="textSecondary">
            {t('review.position', {position, total})}
          </Text>
        }
      />
      <ProgressBar fraction={position / total} />
    </Column>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  header: {paddingBottom: spacing.lg},
}));

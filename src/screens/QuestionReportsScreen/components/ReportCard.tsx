import {useTranslation} from 'react-i18next';
import {
  QuestionCard,
  RemoveQuestionButton,
  useDismissReport,
} from '../../../entities/question';
import type {Schemas} from '../../../shared/api';
import {formatRelativeTime} from '../../../shared/lib';
import {useAppNavigation} from '../../../shared/navigation';
import {
  Banner,
  Button,
  makeStyles,
  Row,
  Text,
  useSnackbar,
} from '../../../shared/ui';

export function ReportCard({report}: {report: Schemas['QuestionReport']}) {
  const {t} = useTranslation(['content', 'common']);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const {showMessage, showError} = useSnackbar();
  const dismissal = useDismissReport();
  const {question, comment} = report;
  const reason = t(`report.reasons.${report.reason}`);
  const reporterName = report.reporterName ?? t('common:formerMember');

  const dismissReport = () =>
    dismissal
      .mutateAsync(report.id)
      .then(() => showMessage(t('reports.dismissed')), showError);

  return (
    <QuestionCard question={question}>
      <Banner
        tone="warning"
        icon="flag-outline"
        title={comment === '' ? undefined : reason}
        message={comment || reason}
      />
      <Text variant="caption" color="textSecondary">
        {`${reporterName} · ${formatRelativeTime(report.createdAt)}`}
      </Text>
      <Row wrap>
        <Button
          compact
          variant="secondary"
          label={t('reports.dismiss')}
          busy={dismissal.isPending}
          onPress={dismissReport}
          style={styles.button}
        />
        <RemoveQuestionButton
          compact
          variant="dangerSecondary"
          question={question}
          style={styles.button}
        />
        <Button
          compact
          label={t('reports.fix')}
          onPress={() =>
            navigation.navigate('QuestionEditor', {questionId: question.id})
          }
          style={styles.button}
        />
      </Row>
    </QuestionCard>
  );
}

const useStyles = makeStyles(() => ({button: {flexGrow: 1}}));

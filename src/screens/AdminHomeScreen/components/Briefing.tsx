import type {TFunction} from 'i18next';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useActiveTeam} from '../../../entities/team';
import type {Schemas} from '../../../shared/api';
import {useServices} from '../../../shared/services';
import {
  AnswerChip,
  Button,
  Card,
  Column,
  IconButton,
  makeStyles,
  Row,
  SectionTitle,
  Text,
  useSnackbar,
} from '../../../shared/ui';

type Mistake = Schemas['Mistake'];

function buildShareText(
  teamName: string,
  mistakes: Mistake[],
  t: TFunction<['overview', 'common']>,
): string {
  const items = mistakes.map(({statement, answer, explanation}, index) =>
    [
      t('briefing.shareItem', {position: index + 1, statement}),
      `${t(
        answer ? 'common:answerTrue' : 'common:answerFalse',
      )}. ${explanation}`.trim(),
    ].join('\n'),
  );
  return [t('briefing.shareHeading', {teamName}), ...items].join('\n\n');
}

/** Pages through `mistakes`, which is not empty, and shares all of them as text. */
export function Briefing({mistakes}: {mistakes: Mistake[]}) {
  const styles = useStyles();
  const {t} = useTranslation(['overview', 'common']);
  const {sharing} = useServices();
  const {showError} = useSnackbar();
  const team = useActiveTeam();
  const [requestedIndex, setRequestedIndex] = useState(0);
  const index = requestedIndex % mistakes.length;
  const {statement, answer, explanation} = mistakes[index];

  return (
    <>
      <SectionTitle title={t('briefing.title')} />
      <Card style={styles.card}>
        <Row>
          <Column fill gap="sm">
            <Text variant="caption" color="textSecondary">
              {t('briefing.position', {
                position: index + 1,
                total: mistakes.length,
              })}
            </Text>
            <Text variant="bodyStrong" aria-live="polite">
              {statement}
            </Text>
          </Column>
          {mistakes.length > 1 && (
            <IconButton
              variant="tonal"
              icon="chevron-right"
              label={t('briefing.next')}
              onPress={() => setRequestedIndex(index + 1)}
            />
          )}
        </Row>
        {explanation !== '' && (
          <Text variant="small" color="textSecondary">
            {explanation}
          </Text>
        )}
        <Row justify="space-between">
          <AnswerChip answer={answer} />
          <Button
            compact
            variant="text"
            icon="share-variant-outline"
            label={t('common:actions.share')}
            onPress={() =>
              sharing
                .shareText(buildShareText(team.name, mistakes, t))
                .catch(showError)
            }
          />
        </Row>
      </Card>
    </>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  card: {paddingBottom: spacing.sm},
}));

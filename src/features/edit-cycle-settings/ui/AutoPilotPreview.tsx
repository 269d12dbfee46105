import {useTranslation} from 'react-i18next';
import {useAutoPilotPreview, useCycleText} from '../../../entities/cycle';
import type {Schemas} from '../../../shared/api';
import {formatList, formatShortName} from '../../../shared/lib';
import {openContentTab, useAppNavigation} from '../../../shared/navigation';
import {
  Banner,
  Chip,
  ListGroup,
  ListRow,
  QueryView,
  SectionTitle,
  Skeleton,
  Text,
} from '../../../shared/ui';

const MAX_RESTING_NAME_COUNT = 6;

function Selection({preview}: {preview: Schemas['AutoPilotPreview']}) {
  const {t} = useTranslation('cycleSettings');
  const navigation = useAppNavigation();
  const {formatDateRange} = useCycleText();
  const {quizzes, restingNames, activeQuizCount} = preview;
  const openQuizzes = () => openContentTab(navigation, 'quizzes');

  return (
    <>
      <SectionTitle
        title={t(preview.startsNow ? 'preview.titleNow' : 'preview.title')}
        action={<Chip label={formatDateRange(preview)} />}
      />
      {quizzes.length === activeQuizCount && (
        <Banner
          tone="warning"
          message={t(
            activeQuizCount === 0
              ? 'preview.noQuizzes'
              : 'preview.tooFewQuizzes',
          )}
          action={{label: t('preview.openQuizzes'), onPress: openQuizzes}}
        />
      )}
      <ListGroup>
        {quizzes.map(quiz => (
          <ListRow
            key={quiz.id}
            icon="cards"
            title={quiz.title}
            subtitle={t('preview.mistakes', {count: quiz.mistakeCount})}
            trailing={quiz.isRepeat && <Chip label={t('preview.repeat')} />}
          />
        ))}
        {restingNames.length > 0 && (
          <ListRow
            icon="sleep"
            tone="success"
            title={t('preview.resting', {count: restingNames.length})}
            subtitle={formatList(
              restingNames.map(formatShortName),
              MAX_RESTING_NAME_COUNT,
            )}
          />
        )}
      </ListGroup>
      {!preview.startsNow && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('preview.hint')}
        </Text>
      )}
    </>
  );
}

/** Shows what the given, possibly unsaved, settings would select. */
export function AutoPilotPreview(
  settings: Omit<Schemas['AutoPilotSettings'], 'enabled'>,
) {
  const query = useAutoPilotPreview(settings);
  return (
    <QueryView
      query={query}
      showBanner={false}
      skeleton={<Skeleton heights={[200]} />}>
      {preview => <Selection preview={preview} />}
    </QueryView>
  );
}

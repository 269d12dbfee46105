import {useTranslation} from 'react-i18next';
import type {Document} from '../../../entities/document';
import {formatPercent} from '../../../shared/lib';
import {openContentTab, useAppNavigation} from '../../../shared/navigation';
import {Banner, ListGroup, ListRow} from '../../../shared/ui';

/** Shows how a ready document is used by the assistant and by questions. */
export function DocumentUsage({document}: {document: Document}) {
  const {t} = useTranslation('documents');
  const navigation = useAppNavigation();
  const {approvedCount, flaggedCount, usedChunkCount, chunkCount} = document;
  const openQuestions = () => openContentTab(navigation, 'questions');
  return (
    <>
      {flaggedCount > 0 && (
        <Banner
          tone="warning"
          message={t('detail.flagged', {count: flaggedCount})}
          action={{label: t('detail.openQuestions'), onPress: openQuestions}}
        />
      )}
      <ListGroup>
        <ListRow
          icon="message-text-outline"
          title={t('detail.answering')}
          subtitle={t('detail.answeringHint')}
        />
        {approvedCount > 0 && (
          <ListRow
            icon="check-circle-outline"
            tone="success"
            title={t('detail.approved', {count: approvedCount})}
            subtitle={t('detail.coverage', {
              percent: formatPercent(usedChunkCount, chunkCount),
            })}
            onPress={openQuestions}
          />
        )}
      </ListGroup>
    </>
  );
}

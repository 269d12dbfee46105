import {useTranslation} from 'react-i18next';
import {useSetQuestionStatus} from '../../../entities/question';
import {Banner, useSnackbar} from '../../../shared/ui';

export function RetiredBanner({questionId}: {questionId: string}) {
  const {t} = useTranslation('content');
  const {showMessage, showError} = useSnackbar();
  const setStatus = useSetQuestionStatus();
  const restoreQuestion = () =>
    setStatus
      .mutateAsync({questionId, status: 'approved'})
      .then(() => showMessage(t('questionEditor.restored')), showError);
  return (
    <Banner
      tone="warning"
      icon="archive-outline"
      message={t('questionEditor.retiredNotice')}
      action={{label: t('questionEditor.restore'), onPress: restoreQuestion}}
    />
  );
}

import {useTranslation} from 'react-i18next';
import {useActiveTeam} from '../../../entities/team';
import {openContentTab, useAppNavigation} from '../../../shared/navigation';
import {EmptyState} from '../../../shared/ui';
import type {Status} from '../hooks/queries';

/** Explains an empty chat, or why the assistant cannot answer yet. */
export function ChatIntro({status}: {status?: Status}) {
  const {t} = useTranslation('assistant');
  const navigation = useAppNavigation();
  const {role} = useActiveTeam();

  if (status?.isConfigured === false) {
    return (
      <EmptyState
        icon="power-plug-off-outline"
        tone="neutral"
        title={t('chat.notSetUp.title')}
        message={t(`chat.notSetUp.${role}Message`)}
      />
    );
  }
  if (status?.hasDocuments === false) {
    const uploadAction = {
      label: t('uploadDocument'),
      onPress: () => openContentTab(navigation, 'documents'),
    };
    return (
      <EmptyState
        icon="file-document-outline"
        title={t('chat.noDocuments.title')}
        message={t(`chat.noDocuments.${role}Message`)}
        action={role === 'admin' ? uploadAction : undefined}
      />
    );
  }
  return (
    <EmptyState
      icon="message-text-outline"
      title={t('chat.empty.title')}
      message={t('chat.empty.message')}
    />
  );
}

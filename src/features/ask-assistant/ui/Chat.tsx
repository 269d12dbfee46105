import {loadNextPage} from '../../../shared/api';
import {Column, QueryView, ScrollBody, Skeleton} from '../../../shared/ui';
import {useAssistantStatus, useMessages} from '../hooks/queries';
import {useComposer} from '../hooks/useComposer';
import {ChatIntro} from './ChatIntro';
import {Composer} from './Composer';
import {MessageList} from './MessageList';

const SKELETON_HEIGHTS = [44, 160, 44, 96];

export function Chat() {
  const statusQuery = useAssistantStatus();
  const messagesQuery = useMessages();
  const status = statusQuery.data;
  const composer = useComposer(status?.remainingCount !== 0);
  const refetchChat = () =>
    Promise.all([statusQuery.refetch(), messagesQuery.refetch()]);

  if (status?.isConfigured === false) {
    return (
      <ScrollBody onRefresh={refetchChat}>
        <ChatIntro status={status} />
      </ScrollBody>
    );
  }
  return (
    <QueryView
      query={{...messagesQuery, refetch: refetchChat}}
      skeleton={<Skeleton heights={SKELETON_HEIGHTS} />}>
      {messages => (
        <Column fill gap="none">
          {messages.length === 0 && !composer.pendingQuestion ? (
            <ScrollBody onRefresh={refetchChat}>
              <ChatIntro status={status} />
            </ScrollBody>
          ) : (
            <MessageList
              messages={messages}
              pendingQuestion={composer.pendingQuestion}
              onOldestReached={() => loadNextPage(messagesQuery)}
              onRefresh={refetchChat}
            />
          )}
          <Composer state={composer} status={status} />
        </Column>
      )}
    </QueryView>
  );
}

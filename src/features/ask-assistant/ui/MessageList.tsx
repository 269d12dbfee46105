import {useEffect, useRef} from 'react';
import type {FlatList} from 'react-native';
import {List, makeStyles} from '../../../shared/ui';
import type {Message} from '../hooks/queries';
import {Exchange, PendingExchange} from './Exchange';

interface Props {
  /** Newest first. */
  messages: Message[];
  pendingQuestion?: string;
  onOldestReached: () => void;
  /** The list is inverted, so the pull starts below the newest message. */
  onRefresh: () => Promise<unknown>;
}

/** The list is inverted, so the newest message stays in view when the keyboard opens. */
export function MessageList({
  messages,
  pendingQuestion,
  onOldestReached,
  onRefresh,
}: Props) {
  const styles = useStyles();
  const listRef = useRef<FlatList<Message>>(null);

  useEffect(() => {
    if (pendingQuestion) {
      listRef.current?.scrollToOffset({offset: 0});
    }
  }, [pendingQuestion]);

  return (
    <List
      inverted
      ref={listRef}
      data={messages}
      keyExtractor={message => message.id}
      renderItem={({item}) => <Exchange message={item} />}
      keyboardDismissMode="interactive"
      onEndReached={onOldestReached}
      onRefresh={onRefresh}
      ListHeaderComponent={
        pendingQuestion ? (
          <PendingExchange question={pendingQuestion} />
        ) : undefined
      }
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = makeStyles(({spacing}) => ({
  // Inverted, the end is the top: a short conversation starts under the header.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
}));

import type {ReactElement, Ref} from 'react';
import {
  FlatList,
  type FlatListProps,
  type ListRenderItemInfo,
} from 'react-native';
import {ListGroupItem} from '../display/ListGroup';
import {makeStyles} from '../theme';
import {useScrollStyles} from './ScrollBody';
import {useRefreshControl, type RefreshHandler} from './useRefreshControl';

interface Props<Item>
  extends Omit<FlatListProps<Item>, 'data' | 'renderItem' | 'onRefresh'> {
  data: readonly Item[];
  renderItem: (info: ListRenderItemInfo<Item>) => ReactElement | null;
  /** Joins the rows into one card. Otherwise items are spaced like cards. */
  grouped?: boolean;
  onRefresh?: RefreshHandler;
  ref?: Ref<FlatList<Item>>;
}

/** The virtualised list for a Screen that has `scroll={false}`. */
export function List<Item>({
  data,
  renderItem,
  grouped = false,
  onRefresh,
  ...listProps
}: Props<Item>) {
  const scrollStyles = useScrollStyles();
  const styles = useStyles();

  const renderGroupedItem = (info: ListRenderItemInfo<Item>) => (
    <ListGroupItem
      isFirst={info.index === 0}
      isLast={info.index === data.length - 1}>
      {renderItem(info)}
    </ListGroupItem>
  );

  return (
    <FlatList
      data={data}
      renderItem={grouped ? renderGroupedItem : renderItem}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      style={scrollStyles.viewport}
      contentContainerStyle={[
        scrollStyles.content,
        !grouped && scrollStyles.spaced,
      ]}
      ListHeaderComponentStyle={grouped ? styles.groupedHeader : styles.section}
      ListFooterComponentStyle={grouped ? styles.groupedFooter : styles.section}
      {...listProps}
    />
  );
}

const useStyles = makeStyles(({spacing}) => ({
  section: {gap: spacing.md},
  groupedHeader: {gap: spacing.md, marginBottom: spacing.md},
  groupedFooter: {gap: spacing.md, marginTop: spacing.md},
}));

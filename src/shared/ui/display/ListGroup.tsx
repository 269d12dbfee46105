import {Children, isValidElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles} from '../theme';

interface ItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card, so that virtualised rows look like a ListGroup. */
export function ListGroupItem({isFirst, isLast, children}: ItemProps) {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

/** A card of rows separated by dividers. */
export function ListGroup({children}: {children: ReactNode}) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListGroupItem
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({colors, radii, spacing}) => ({
  item: {backgroundColor: colors.surface, overflow: 'hidden'},
  first: {borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: {
    height: 1,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.divider,
  },
}));

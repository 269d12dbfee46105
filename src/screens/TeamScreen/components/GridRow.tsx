import type {ReactNode} from 'react';
import {Animated, View} from 'react-native';
import type {Schemas} from '../../../shared/api';
import {makeStyles} from '../../../shared/ui';
import type {GridLayout} from './gridLayout';

export interface Grid extends GridLayout {
  topics: Schemas['TeamMapTopic'][];
  scrollX: Animated.Value;
}

interface Props {
  grid: Grid;
  /** The first and the last row close the outline of a highlighted column. */
  edge?: 'top' | 'bottom';
  name?: ReactNode;
  renderCell: (topic: Schemas['TeamMapTopic'], index: number) => ReactNode;
}

/** One row of Team map. Its name cell follows `scrollX`, so it stays in view. */
export function GridRow({grid, edge, name, renderCell}: Props) {
  const styles = useStyles();
  const height = edge === 'top' ? grid.headerHeight : grid.rowHeight;
  return (
    <View style={[styles.row, {height}]}>
      <Animated.View
        style={[
          styles.name,
          {width: grid.nameWidth, transform: [{translateX: grid.scrollX}]},
        ]}>
        {name}
      </Animated.View>
      {grid.topics.map((topic, index) => (
        <View
          key={topic.id}
          style={[
            styles.cell,
            {width: grid.columnWidth},
            topic.isHighlighted && [styles.highlighted, edge && styles[edge]],
          ]}>
          {renderCell(topic, index)}
        </View>
      ))}
    </View>
  );
}

const OUTLINE_WIDTH = 2;

const useStyles = makeStyles(({colors, radii}) => ({
  row: {flexDirection: 'row'},
  name: {justifyContent: 'center', zIndex: 1, backgroundColor: colors.surface},
  cell: {paddingHorizontal: 2, paddingVertical: 2},
  highlighted: {
    paddingHorizontal: 1.5,
    borderLeftWidth: OUTLINE_WIDTH,
    borderRightWidth: OUTLINE_WIDTH,
    borderColor: colors.error,
  },
  top: {
    borderTopWidth: OUTLINE_WIDTH,
    borderTopLeftRadius: radii.control,
    borderTopRightRadius: radii.control,
  },
  bottom: {
    paddingBottom: 1,
    borderBottomWidth: OUTLINE_WIDTH,
    borderBottomLeftRadius: radii.control,
    borderBottomRightRadius: radii.control,
  },
}));

import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Animated,
  FlatList,
  useAnimatedValue,
  useWindowDimensions,
  View,
} from 'react-native';
import type {Schemas} from '../../../shared/api';
import {
  Card,
  Column,
  makeStyles,
  useRefreshControl,
  useTheme,
} from '../../../shared/ui';
import {GridHeader} from './GridHeader';
import {computeGridLayout} from './gridLayout';
import {GridText} from './GridText';
import {MemberRow} from './MemberRow';

interface Props {
  map: Schemas['TeamMap'];
  onRefresh: () => Promise<unknown>;
}

/**
 * A virtualised list of rows inside one horizontal scroll view. The header sits
 * outside the list, and scrolling moves the name cells without a React render.
 */
export function TeamMapGrid({map: {topics, members}, onRefresh}: Props) {
  const styles = useStyles();
  const {spacing} = useTheme();
  const {t} = useTranslation('knowledge');
  const {width: windowWidth, fontScale} = useWindowDimensions();
  const [cardWidth, setCardWidth] = useState(windowWidth - 2 * spacing.lg);
  const scrollX = useAnimatedValue(0);
  const refreshControl = useRefreshControl(onRefresh);

  const viewportWidth = cardWidth - 2 * spacing.md;
  const grid = useMemo(
    () => ({
      ...computeGridLayout(viewportWidth, topics.length, fontScale),
      topics,
      scrollX,
    }),
    [viewportWidth, topics, fontScale, scrollX],
  );
  const {rowHeight, headerHeight} = grid;
  const contentHeight = headerHeight + (members.length + 1) * rowHeight;

  return (
    <Column
      fill
      gap="sm"
      onLayout={({nativeEvent: {layout}}) =>
        layout.width > 0 && setCardWidth(layout.width)
      }
      style={styles.container}>
      <Card style={[styles.card, {maxHeight: contentHeight + 2 * spacing.md}]}>
        <Animated.ScrollView
          horizontal
          bounces={false}
          overScrollMode="never"
          scrollEventThrottle={1}
          onScroll={Animated.event(
            [{nativeEvent: {contentOffset: {x: scrollX}}}],
            {useNativeDriver: true},
          )}
          testID="team-map">
          <View>
            <GridHeader grid={grid} />
            <FlatList
              data={members}
              keyExtractor={member => member.id}
              renderItem={({item, index}) => (
                <MemberRow
                  grid={grid}
                  member={item}
                  isLast={index === members.length - 1}
                />
              )}
              getItemLayout={(_members, index) => ({
                length: rowHeight,
                offset: rowHeight * index,
                index,
              })}
              windowSize={5}
              maxToRenderPerBatch={4}
              removeClippedSubviews={false}
              refreshControl={refreshControl}
              testID="team-map-rows"
            />
          </View>
        </Animated.ScrollView>
      </Card>
      <GridText
        variant="caption"
        color="textSecondary"
        align="center"
        numberOfLines={2}>
        {t('teamMap.caption')}
      </GridText>
    </Column>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  container: {paddingBottom: spacing.sm},
  card: {flex: 1, padding: spacing.md},
}));

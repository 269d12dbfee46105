import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {KnowledgeSummary, useKnowledgeMap} from '../../../entities/knowledge';
import {useAppNavigation} from '../../../shared/navigation';
import {
  EmptyState,
  List,
  makeStyles,
  QueryView,
  Skeleton,
  Text,
} from '../../../shared/ui';
import {TopicTile} from './TopicTile';

/** Window width, divided by the font scale, below which tiles form one column. */
const MIN_TWO_COLUMN_WIDTH = 300;

/** The topic tiles of `memberId`, or of the signed-in user when it is omitted. */
export function KnowledgeMapView({memberId}: {memberId?: string}) {
  const styles = useStyles();
  const {t} = useTranslation('knowledge');
  const navigation = useAppNavigation();
  const query = useKnowledgeMap(memberId);
  const {width, fontScale} = useWindowDimensions();
  const hasTwoColumns = width / fontScale >= MIN_TWO_COLUMN_WIDTH;

  return (
    <QueryView query={query} skeleton={<Skeleton heights={[108, 148, 148]} />}>
      {({total, topics}) => (
        <List
          // FlatList cannot change numColumns while mounted.
          key={String(hasTwoColumns)}
          data={topics}
          numColumns={hasTwoColumns ? 2 : 1}
          columnWrapperStyle={hasTwoColumns ? styles.tileRow : undefined}
          keyExtractor={topic => topic.id}
          onRefresh={query.refetch}
          renderItem={({item}) => (
            <View style={hasTwoColumns && styles.halfWidth}>
              <TopicTile
                topic={item}
                onPress={() =>
                  navigation.navigate('TopicQuestions', {
                    topicId: item.id,
                    memberId,
                  })
                }
              />
            </View>
          )}
          ListHeaderComponent={
            topics.length > 0 ? (
              <KnowledgeSummary progress={total} isOwn={!memberId} />
            ) : undefined
          }
          ListFooterComponent={
            topics.length > 0 ? (
              <Text variant="caption" color="textSecondary" align="center">
                {t('map.rule')}
              </Text>
            ) : undefined
          }
          ListEmptyComponent={
            <EmptyState
              icon="view-grid-outline"
              title={t('map.emptyTitle')}
              message={t('map.emptyMessage')}
            />
          }
        />
      )}
    </QueryView>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  tileRow: {marginHorizontal: -spacing.md / 2},
  halfWidth: {width: '50%', paddingHorizontal: spacing.md / 2},
}));

import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatPercentKnown} from '../../../entities/knowledge';
import {Icon, makeStyles} from '../../../shared/ui';
import {GridRow, type Grid} from './GridRow';
import {GridText} from './GridText';

/** The topic names and the staff average of each topic. */
export function GridHeader({grid}: {grid: Grid}) {
  const styles = useStyles();
  const {t} = useTranslation('knowledge');
  return (
    <>
      <GridRow
        grid={grid}
        edge="top"
        renderCell={({name, isHighlighted}) => (
          <View
            accessible
            role="heading"
            aria-label={
              isHighlighted ? t('teamMap.topicBelowGoal', {topic: name}) : name
            }
            style={styles.topic}>
            {isHighlighted && <Icon name="alert" size={14} color="error" />}
            <GridText
              variant="captionStrong"
              color={isHighlighted ? 'error' : 'textSecondary'}
              align="center"
              numberOfLines={name.includes(' ') ? 2 : 1}
              style={styles.topicName}>
              {name}
            </GridText>
          </View>
        )}
      />
      <GridRow
        grid={grid}
        name={<GridText>{t('teamMap.teamRow')}</GridText>}
        renderCell={({name, percentKnown, isHighlighted}) => {
          const percent = formatPercentKnown(percentKnown);
          return (
            <View
              accessible
              role="img"
              aria-label={t('teamMap.cell', {
                name: t('teamMap.teamRow'),
                topic: name,
                percent,
              })}
              style={[styles.average, isHighlighted && styles.lowAverage]}>
              <GridText color={isHighlighted ? 'onFill' : 'text'}>
                {percent}
              </GridText>
            </View>
          );
        }}
      />
    </>
  );
}

const useStyles = makeStyles(({colors}) => ({
  topic: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginHorizontal: -2,
    paddingBottom: 2,
  },
  topicName: {fontSize: 10.5, lineHeight: 13, maxWidth: '100%'},
  average: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.background,
  },
  lowAverage: {backgroundColor: colors.errorFill},
}));

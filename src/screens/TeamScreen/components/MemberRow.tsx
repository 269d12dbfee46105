import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  formatPercentKnown,
  STATE_APPEARANCE,
} from '../../../entities/knowledge';
import type {Schemas} from '../../../shared/api';
import {formatShortName} from '../../../shared/lib';
import {useAppNavigation} from '../../../shared/navigation';
import {makeStyles, Touchable, useTheme} from '../../../shared/ui';
import {GridRow, type Grid} from './GridRow';
import {GridText} from './GridText';

interface Props {
  grid: Grid;
  member: Schemas['TeamMapMember'];
  isLast: boolean;
}

export const MemberRow = memo(function MemberRowContent({
  grid,
  member,
  isLast,
}: Props) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {t} = useTranslation('knowledge');
  const navigation = useAppNavigation();
  const {id: memberId, displayName, cells} = member;
  return (
    <GridRow
      grid={grid}
      edge={isLast ? 'bottom' : undefined}
      name={
        <Touchable
          onPress={() => navigation.navigate('Person', {memberId})}
          style={styles.name}>
          <GridText>{formatShortName(displayName)}</GridText>
        </Touchable>
      }
      renderCell={(topic, index) => {
        const {tone} = STATE_APPEARANCE[cells[index].state];
        const percent = formatPercentKnown(cells[index].percentKnown);
        return (
          <Touchable
            aria-label={t('teamMap.cell', {
              name: displayName,
              topic: topic.name,
              percent,
            })}
            onPress={() =>
              navigation.navigate('TopicQuestions', {
                topicId: topic.id,
                memberId,
              })
            }
            style={[
              styles.cell,
              {backgroundColor: colors[`${tone}Container`]},
            ]}>
            <GridText color={tone}>{percent}</GridText>
          </Touchable>
        );
      }}
    />
  );
});

const useStyles = makeStyles(({spacing}) => ({
  name: {justifyContent: 'center', paddingRight: spacing.xs},
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
}));

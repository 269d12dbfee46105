import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Row} from '../primitives/Box';
import {Icon} from '../primitives/Icon';
import {MAX_LARGE_FONT_SCALE, Text} from '../primitives/Text';
import {Touchable} from '../primitives/Touchable';
import {makeStyles} from '../theme';
import {useTitleColumnStyle} from './useTitleColumnStyle';

const MIN_TITLE_WIDTH = 156;

interface Props {
  title: string;
  teamName: string;
  onTeamPress: () => void;
  actions?: ReactNode;
}

export function TabHeader({title, teamName, onTeamPress, actions}: Props) {
  const styles = useStyles();
  const {t} = useTranslation();
  const titleColumn = useTitleColumnStyle(
    MIN_TITLE_WIDTH,
    MAX_LARGE_FONT_SCALE,
  );
  return (
    <Row wrap style={styles.header}>
      <View style={[titleColumn, styles.titles]}>
        <Touchable
          aria-label={t('switchTeam', {teamName})}
          onPress={() => onTeamPress()}
          style={styles.teamButton}>
          <Text
            variant="small"
            color="textSecondary"
            numberOfLines={1}
            style={styles.teamName}>
            {teamName}
          </Text>
          <Icon name="chevron-down" size={18} color="textSecondary" />
        </Touchable>
        <Text role="heading" variant="title" numberOfLines={2}>
          {title}
        </Text>
      </View>
      {actions ? <Row style={styles.actions}>{actions}</Row> : null}
    </Row>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  header: {paddingBottom: spacing.md},
  actions: {paddingTop: spacing.md},
  titles: {alignItems: 'flex-start'},
  // The 44-point target overlaps the title, which keeps the two lines close.
  teamButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingVertical: spacing.md,
    marginBottom: -spacing.md,
    zIndex: 1,
  },
  teamName: {flexShrink: 1},
}));

import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useTitleColumnStyle} from '../layout/useTitleColumnStyle';
import {Column, Row} from '../primitives/Box';
import {Icon, type IconName} from '../primitives/Icon';
import {Text} from '../primitives/Text';
import {Touchable} from '../primitives/Touchable';
import {makeStyles, type ColorName, type Tone} from '../theme';
import {IconTile} from './IconTile';

const MIN_TITLE_WIDTH = 80;

export interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  icon?: IconName;
  tone?: Tone;
  /** Rendered in place of the icon tile, such as an Avatar. */
  leading?: ReactNode;
  /** Non-interactive content that replaces the chevron. */
  trailing?: ReactNode;
  /** A control rendered beside the row's own press target, never inside it. */
  action?: ReactNode;
  /** Extra content below the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  role?: 'button' | 'checkbox' | 'radio' | 'switch';
  'aria-checked'?: boolean;
  'aria-label'?: string;
  disabled?: boolean;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  icon,
  tone,
  leading,
  trailing,
  action,
  children,
  testID,
  ...pressableProps
}: ListRowProps) {
  const styles = useStyles();
  const titleColumn = useTitleColumnStyle(MIN_TITLE_WIDTH);
  const isPressable = pressableProps.onPress !== undefined;
  const hasChevron = isPressable && trailing === undefined && !action;
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Row fill wrap>
        <Column gap="none" style={titleColumn}>
          <Text variant="bodyStrong" color={titleColor}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </Column>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </Row>
      {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
    </>
  );
  return (
    <Row style={styles.row} testID={testID}>
      {isPressable ? (
        <Touchable style={styles.content} {...pressableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </Row>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  row: {paddingHorizontal: spacing.lg},
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
  },
  trailing: {maxWidth: '100%'},
  action: {maxWidth: '50%'},
}));

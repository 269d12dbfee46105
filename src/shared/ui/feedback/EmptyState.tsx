import type {ReactNode} from 'react';
import {Button} from '../controls/Button';
import {IconTile} from '../display/IconTile';
import {Column} from '../primitives/Box';
import type {IconName} from '../primitives/Icon';
import {Text} from '../primitives/Text';
import {makeStyles, type Tone} from '../theme';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: {label: string; onPress: () => void; busy?: boolean};
  /** Full-width content below the message, such as a ListGroup of next steps. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  children,
}: Props) {
  const styles = useStyles();
  return (
    <Column gap="xl" style={styles.container}>
      <Column align="center" gap="lg" style={styles.summary}>
        <IconTile round icon={icon} tone={tone} size={96} />
        <Column gap="xs">
          <Text role="heading" variant="headline" align="center">
            {title}
          </Text>
          {message ? (
            <Text variant="small" color="textSecondary" align="center">
              {message}
            </Text>
          ) : null}
        </Column>
        {action && <Button {...action} style={styles.action} />}
      </Column>
      {children}
    </Column>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  container: {paddingTop: spacing.xxl, paddingBottom: spacing.sm},
  summary: {paddingHorizontal: spacing.lg},
  action: {minWidth: 160},
}));

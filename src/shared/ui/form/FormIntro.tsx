import {IconTile} from '../display/IconTile';
import {useIsShortWindow} from '../layout/useIsShortWindow';
import {Column} from '../primitives/Box';
import type {IconName} from '../primitives/Icon';
import {Text} from '../primitives/Text';
import {makeStyles} from '../theme';

interface Props {
  icon: IconName;
  title: string;
  message: string;
}

/** The heading of a screen that holds one short form. */
export function FormIntro({icon, title, message}: Props) {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  return (
    <Column gap="lg" style={styles.intro}>
      {!isShortWindow && <IconTile icon={icon} size={56} />}
      <Column gap="xs">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </Column>
    </Column>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  intro: {paddingBottom: spacing.sm},
}));

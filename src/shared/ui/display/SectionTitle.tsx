import type {ReactNode} from 'react';
import {Row} from '../primitives/Box';
import {Text} from '../primitives/Text';
import {makeStyles} from '../theme';

interface Props {
  title: string;
  action?: ReactNode;
}

export function SectionTitle({title, action}: Props) {
  const styles = useStyles();
  return (
    <Row style={styles.row}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {action}
    </Row>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  row: {marginTop: spacing.sm},
  title: {flex: 1},
}));

import type {ReactNode} from 'react';
import {useVoiceOverAlert} from '../feedback/useVoiceOverAlert';
import {Column, Row} from '../primitives/Box';
import {Text} from '../primitives/Text';
import {makeStyles} from '../theme';

interface Props {
  label?: string;
  error?: string;
  hint?: string;
  counter?: ReactNode;
  children: ReactNode;
}

/** Puts a label above any form control, and its error or hint below. */
export function FieldFrame({label, error, hint, counter, children}: Props) {
  const styles = useStyles();
  useVoiceOverAlert(error);
  return (
    <Column gap="xs">
      {label ? (
        <Row>
          <Text variant="smallStrong" style={styles.label}>
            {label}
          </Text>
          {counter}
        </Row>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="small" color="error">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = makeStyles(() => ({label: {flex: 1}}));

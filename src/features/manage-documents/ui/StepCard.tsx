import type {ReactNode} from 'react';
import {ActivityIndicator} from 'react-native-paper';
import {Card, Column, Row, Text, type ColorName} from '../../../shared/ui';

interface Props {
  title: string;
  message: string;
  titleColor?: ColorName;
  busy?: boolean;
  children?: ReactNode;
}

/** Says what a document needs next, above the buttons that do it. */
export function StepCard({title, message, titleColor, busy, children}: Props) {
  return (
    <Card>
      <Column gap="md">
        <Row gap="lg" aria-live="polite">
          {busy && <ActivityIndicator aria-hidden />}
          <Column fill gap="xs">
            <Text role="heading" variant="section" color={titleColor}>
              {title}
            </Text>
            <Text variant="small" color="textSecondary">
              {message}
            </Text>
          </Column>
        </Row>
        {children}
      </Column>
    </Card>
  );
}

import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../controls/IconButton';
import {Column, Row} from '../primitives/Box';
import {Text} from '../primitives/Text';
import {makeStyles} from '../theme';

interface Props {
  title?: string;
  subtitle?: string;
  actions?: ReactNode;
}

/** Shows a back button unless the screen is the first in the stack. */
export function StackHeader({title, subtitle, actions}: Props) {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={styles.header}>
      {navigation.canGoBack() && (
        <View style={styles.backButton}>
          <IconButton
            icon="arrow-left"
            label={t('actions.back')}
            onPress={navigation.goBack}
          />
        </View>
      )}
      <Column fill gap="none">
        {title ? (
          <Text role="heading" variant="section" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="small" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  header: {minHeight: 64, paddingTop: spacing.sm, paddingBottom: spacing.md},
  backButton: {marginLeft: -10},
}));

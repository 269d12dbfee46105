import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../controls/IconButton';
import {Column, Row} from '../primitives/Box';
import {Icon, type IconName} from '../primitives/Icon';
import {Text} from '../primitives/Text';
import {Touchable} from '../primitives/Touchable';
import {makeStyles, useTheme, type Tone} from '../theme';
import {useVoiceOverAlert} from './useVoiceOverAlert';

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'information-outline',
  error: 'alert-outline',
  neutral: 'information-outline',
};

interface Props {
  message: ReactNode;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: {label: string; onPress: () => void};
  onDismiss?: () => void;
  testID?: string;
}

export function Banner({
  message,
  title,
  tone = 'primary',
  icon = TONE_ICONS[tone],
  action,
  onDismiss,
  testID,
}: Props) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {t} = useTranslation();
  const isAlert = tone === 'error';
  useVoiceOverAlert(
    isAlert && typeof message === 'string' ? message : undefined,
  );
  return (
    <Row
      role={isAlert ? 'alert' : undefined}
      aria-live="polite"
      testID={testID}
      gap="md"
      style={[styles.banner, {backgroundColor: colors[`${tone}Container`]}]}>
      <Icon name={icon} size={20} color={tone} />
      <Row fill wrap gap="md" style={styles.body}>
        <Column gap="none" style={styles.texts}>
          {title ? (
            <Text variant="smallStrong" color={tone}>
              {title}
            </Text>
          ) : null}
          <Text variant="small" color={tone}>
            {message}
          </Text>
        </Column>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="smallStrong" color={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
      {onDismiss && (
        <Row style={styles.dismiss}>
          <IconButton
            icon="close"
            color={tone}
            label={t('actions.close')}
            onPress={onDismiss}
          />
        </Row>
      )}
    </Row>
  );
}

const useStyles = makeStyles(({radii, sizes, spacing}) => ({
  banner: {paddingHorizontal: spacing.md, borderRadius: radii.control},
  body: {paddingVertical: spacing.md},
  texts: {flexGrow: 1, flexShrink: 1, flexBasis: 160},
  action: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    marginVertical: -spacing.sm,
  },
  actionLabel: {textDecorationLine: 'underline'},
  dismiss: {marginHorizontal: -spacing.sm},
}));

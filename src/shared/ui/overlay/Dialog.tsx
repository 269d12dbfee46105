import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {Text} from '../primitives/Text';
import {makeStyles} from '../theme';
import {useOverlay} from './OverlayHost';

interface Props {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** A centred modal that is open while mounted. */
export function Dialog({title, onDismiss, children}: Props) {
  const styles = useStyles();
  const {t} = useTranslation();
  useOverlay(true);
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('actions.close')}
        style={styles.modal}
        contentContainerStyle={styles.dialog}>
        <ScrollView
          role="dialog"
          aria-modal
          aria-label={title}
          contentContainerStyle={styles.content}>
          <Text role="heading" variant="headline">
            {title}
          </Text>
          {children}
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const useStyles = makeStyles(({colors, radii, spacing}) => ({
  modal: {alignItems: 'center', padding: spacing.xxl},
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '100%',
    borderRadius: radii.large,
    backgroundColor: colors.surface,
  },
  content: {gap: spacing.md, padding: spacing.xxl},
}));

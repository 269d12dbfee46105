import {NavigationContext} from '@react-navigation/native';
import {useContext, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, useTheme} from '../theme';
import {useOverlay} from './OverlayHost';
import {SheetPanel} from './SheetPanel';

interface Props {
  visible: boolean;
  onDismiss: () => void;
  title: string;
  /** Keeps `title` as the accessible name only. */
  hideTitle?: boolean;
  /** Pass false for content that scrolls itself; it then gets no padding. */
  scroll?: boolean;
  /** Pinned below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({
  visible,
  scroll = true,
  footer,
  children,
  ...panelProps
}: Props) {
  const styles = useStyles();
  const {spacing} = useTheme();
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  // A Portal renders outside the screen, so the screen's navigation is passed on.
  const navigation = useContext(NavigationContext);
  useOverlay(visible);
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <Modal
          visible={visible}
          onDismiss={panelProps.onDismiss}
          overlayAccessibilityLabel={t('actions.close')}
          style={styles.modal}
          contentContainerStyle={styles.modalContent}>
          <KeyboardAvoidingView
            behavior="padding"
            style={[styles.frame, {paddingTop: insets.top + spacing.xxxl}]}>
            <SheetPanel {...panelProps}>
              {scroll ? (
                <ScrollView
                  tabIndex={0}
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={styles.content}>
                  {children}
                </ScrollView>
              ) : (
                children
              )}
              {footer ? <View style={styles.content}>{footer}</View> : null}
            </SheetPanel>
          </KeyboardAvoidingView>
        </Modal>
      </NavigationContext>
    </Portal>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  modal: {marginTop: 0, marginBottom: 0},
  // The frame fills the window, which KeyboardAvoidingView needs to measure the
  // overlap; `box-none` lets presses through to the backdrop.
  modalContent: {flex: 1, pointerEvents: 'box-none', boxShadow: 'none'},
  frame: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
}));

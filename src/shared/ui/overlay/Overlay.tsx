import {NavigationContext} from '@react-navigation/native';
import {useContext, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {Portal} from 'react-native-paper';
import {makeStyles} from '../theme';
import {useOverlay} from './OverlayHost';
import {useAndroidBackButton} from './useAndroidBackButton';
import {useFade} from './useFade';

interface Props {
  visible: boolean;
  onDismiss: () => void;
  /** Positions `children` within the window. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * The backdrop and keyboard-avoiding frame of sheets and dialogs. Paper's Modal
 * cannot provide the frame: on iOS its inner surface ignores `flex`.
 */
export function Overlay({visible, onDismiss, style, children}: Props) {
  const styles = useStyles();
  const {t} = useTranslation();
  // A Portal renders outside the screen, so the screen's navigation is passed on.
  const navigation = useContext(NavigationContext);
  const {opacity, isMounted} = useFade(visible);
  useOverlay(visible);
  useAndroidBackButton(visible, onDismiss);
  if (!isMounted) {
    return null;
  }
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <Animated.View
          aria-hidden={!visible}
          onAccessibilityEscape={onDismiss}
          style={[
            StyleSheet.absoluteFill,
            !visible && styles.closing,
            {opacity},
          ]}>
          <Pressable
            role="button"
            aria-label={t('actions.close')}
            onPress={() => onDismiss()}
            style={[StyleSheet.absoluteFill, styles.backdrop]}
          />
          <KeyboardAvoidingView
            behavior="padding"
            style={[styles.frame, style]}>
            {children}
          </KeyboardAvoidingView>
        </Animated.View>
      </NavigationContext>
    </Portal>
  );
}

const useStyles = makeStyles(({colors}) => ({
  backdrop: {backgroundColor: colors.backdrop},
  closing: {pointerEvents: 'none'},
  frame: {flex: 1, pointerEvents: 'box-none'},
}));

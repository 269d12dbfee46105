import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles} from '../theme';
import {ScrollBody} from './ScrollBody';
import type {RefreshHandler} from './useRefreshControl';

interface Props {
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the content scrolls itself, as a List does. */
  scroll?: boolean;
  onRefresh?: RefreshHandler;
  children?: ReactNode;
  testID?: string;
}

/** The frame of every screen: safe areas, margins and keyboard avoidance. */
export function Screen({
  header,
  footer,
  scroll = true,
  onRefresh,
  children,
  testID,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View testID={testID} style={[styles.screen, safeArea]}>
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        {header}
        {scroll ? (
          <ScrollBody onRefresh={onRefresh}>{children}</ScrollBody>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles(({colors, sizes, spacing}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  frame: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.lg,
  },
  body: {flex: 1, gap: spacing.md},
  footer: {gap: spacing.sm, paddingVertical: spacing.md},
}));

import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, useTheme} from '../theme';
import {Overlay} from './Overlay';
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
  const insets = useSafeAreaInsets();
  return (
    <Overlay
      visible={visible}
      onDismiss={panelProps.onDismiss}
      style={[styles.frame, {paddingTop: insets.top + spacing.xxxl}]}>
      <SheetPanel {...panelProps}>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer ? <View style={styles.content}>{footer}</View> : null}
      </SheetPanel>
    </Overlay>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  frame: {justifyContent: 'flex-end'},
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
}));

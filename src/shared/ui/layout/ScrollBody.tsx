import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {makeStyles} from '../theme';
import {useRefreshControl, type RefreshHandler} from './useRefreshControl';

interface Props {
  children: ReactNode;
  onRefresh?: RefreshHandler;
}

/** The scrolling part of a Screen that has `scroll={false}`. */
export function ScrollBody({children, onRefresh}: Props) {
  const styles = useScrollStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      style={styles.viewport}
      contentContainerStyle={[styles.content, styles.spaced]}>
      {children}
    </ScrollView>
  );
}

export const useScrollStyles = makeStyles(({spacing}) => ({
  // The negative margin cancels the Screen's padding, which puts the scroll
  // indicator at the screen's edge and leaves card shadows unclipped.
  viewport: {flex: 1, marginHorizontal: -spacing.lg},
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  spaced: {gap: spacing.md},
}));

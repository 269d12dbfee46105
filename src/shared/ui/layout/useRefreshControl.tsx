import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {useIsOnline} from '../../lib';
import {useTheme} from '../theme';

export type RefreshHandler = () => Promise<unknown>;

/** Returns a RefreshControl that spins until `onRefresh` settles. */
export function useRefreshControl(onRefresh?: RefreshHandler) {
  const {colors} = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      // An offline refetch is paused and does not settle until reconnection.
      refreshing={isRefreshing && isOnline}
      onRefresh={() => {
        setIsRefreshing(true);
        onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}

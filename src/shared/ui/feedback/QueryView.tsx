import type {QueryObserverBaseResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {translateError} from '../../i18n';
import {useIsOnline} from '../../lib';
import {makeStyles} from '../theme';
import {Banner} from './Banner';
import {EmptyState} from './EmptyState';
import {ErrorState} from './ErrorState';
import {OfflineBanner} from './OfflineBanner';
import {Skeleton} from './Skeleton';

interface Props<Data> {
  query: Pick<
    QueryObserverBaseResult<Data, unknown>,
    'data' | 'error' | 'isError' | 'isFetching'
  > & {refetch: () => unknown};
  skeleton?: ReactNode;
  /** Pass false when the screen shows its own offline banner. */
  showBanner?: boolean;
  children: (data: Data) => ReactNode;
}

/**
 * Renders a query's loading, offline and error states, or its data. Cached data
 * stays visible, under a banner, when the device is offline or a refetch fails.
 */
export function QueryView<Data>({
  query,
  skeleton = <Skeleton />,
  showBanner = true,
  children,
}: Props<Data>) {
  const styles = useStyles();
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const hasFailed = query.isError && !query.isFetching;
  const retry = {label: t('actions.retry'), onPress: () => query.refetch()};

  if (query.data !== undefined) {
    return (
      <>
        {showBanner && <OfflineBanner />}
        {showBanner && isOnline && hasFailed && (
          <Banner
            tone="warning"
            message={translateError(query.error)}
            action={retry}
          />
        )}
        {children(query.data)}
      </>
    );
  }
  // These states scroll themselves, because a screen built for a List does not.
  if (!isOnline) {
    return (
      <ScrollView style={styles.state}>
        <EmptyState
          icon="cloud-off-outline"
          tone="warning"
          title={t('offline.title')}
          message={t('offline.message')}
        />
      </ScrollView>
    );
  }
  if (hasFailed) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.state}>
        <ErrorState error={query.error} onRetry={retry.onPress} />
      </ScrollView>
    );
  }
  return skeleton;
}

const useStyles = makeStyles(() => ({state: {flexGrow: 0}}));

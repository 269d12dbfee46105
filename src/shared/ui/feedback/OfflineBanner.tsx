import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../lib';
import {Banner} from './Banner';

/** Renders nothing while the device is online. */
export function OfflineBanner({message}: {message?: string}) {
  const {t} = useTranslation();
  if (useIsOnline()) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      message={message ?? t('offline.banner')}
    />
  );
}

import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {EmptyState} from '../../../shared/ui';
import {useProGate} from '../hooks/useProGate';
import {PRO_FEATURE_ICONS, type ProFeature} from '../model/features';

function LockedFeature({feature}: {feature: ProFeature}) {
  const {t} = useTranslation('billing');
  const {showUpgradeSheet} = useProGate();
  const hasShownSheet = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (!hasShownSheet.current) {
        hasShownSheet.current = true;
        showUpgradeSheet();
      }
    }, [showUpgradeSheet]),
  );

  return (
    <ScrollView>
      <EmptyState
        icon={PRO_FEATURE_ICONS[feature]}
        tone="warning"
        title={t(`locked.${feature}.title`)}
        message={t(`locked.${feature}.message`)}
        action={{label: t('locked.action'), onPress: showUpgradeSheet}}
      />
    </ScrollView>
  );
}

interface Props {
  feature: ProFeature;
  children: ReactNode;
}

/** Renders `children` on Pro. Otherwise it explains `feature` and opens the upgrade sheet once. */
export function ProGate({feature, children}: Props) {
  return useProGate().isPro ? children : <LockedFeature feature={feature} />;
}

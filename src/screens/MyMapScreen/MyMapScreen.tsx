import {useTranslation} from 'react-i18next';
import {TeamHeader} from '../../entities/team';
import {KnowledgeMapView} from '../../features/view-knowledge-map';
import {MistakeList} from '../../features/view-mistakes';
import type {TabScreenProps} from '../../shared/navigation';
import {Screen, SegmentedControl} from '../../shared/ui';

const SEGMENTS = ['topics', 'mistakes'] as const;

export function MyMapScreen({navigation, route}: TabScreenProps<'MyMap'>) {
  const {t} = useTranslation(['knowledge', 'common']);
  const segment = route.params?.segment ?? 'topics';
  return (
    <Screen
      scroll={false}
      header={<TeamHeader title={t('common:tabs.myMap')} />}>
      <SegmentedControl
        options={SEGMENTS.map(value => ({
          value,
          label: t(`segments.${value}`),
        }))}
        value={segment}
        onChange={value => navigation.setParams({segment: value})}
      />
      {segment === 'topics' ? (
        <KnowledgeMapView />
      ) : (
        <MistakeList scope={{kind: 'own'}} />
      )}
    </Screen>
  );
}

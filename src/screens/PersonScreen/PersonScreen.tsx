import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useMemberHistory} from '../../entities/overview';
import {KnowledgeMapView} from '../../features/view-knowledge-map';
import {MistakeList} from '../../features/view-mistakes';
import {formatFullDate} from '../../shared/lib';
import type {StackScreenProps} from '../../shared/navigation';
import {
  IconButton,
  Screen,
  SegmentedControl,
  StackHeader,
} from '../../shared/ui';
import {HistoryView} from './components/HistoryView';

const SEGMENTS = ['history', 'map', 'mistakes'] as const;

export function PersonScreen({navigation, route}: StackScreenProps<'Person'>) {
  const {t} = useTranslation('overview');
  const {memberId} = route.params;
  const history = useMemberHistory(memberId).data;
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('history');
  return (
    <Screen
      scroll={false}
      header={
        <StackHeader
          title={history?.displayName ?? t('person.title')}
          subtitle={
            history &&
            t('person.joined', {date: formatFullDate(history.joinedAt)})
          }
          actions={
            <IconButton
              variant="surface"
              icon="file-download-outline"
              label={t('person.trainingRecord')}
              onPress={() => navigation.navigate('TrainingRecord', {memberId})}
            />
          }
        />
      }>
      <SegmentedControl
        options={SEGMENTS.map(value => ({
          value,
          label: t(`person.segments.${value}`),
        }))}
        value={segment}
        onChange={setSegment}
      />
      {segment === 'history' && <HistoryView memberId={memberId} />}
      {segment === 'map' && <KnowledgeMapView memberId={memberId} />}
      {segment === 'mistakes' && (
        <MistakeList scope={{kind: 'member', memberId}} />
      )}
    </Screen>
  );
}

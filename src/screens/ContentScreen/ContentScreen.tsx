import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TeamHeader} from '../../entities/team';
import {DocumentList} from '../../features/manage-documents';
import {ProGate} from '../../features/upgrade-plan';
import type {TabScreenProps} from '../../shared/navigation';
import {IconButton, Screen, SegmentedControl} from '../../shared/ui';
import {AddSheet} from './components/AddSheet';
import {QuestionList} from './components/QuestionList';
import type {StatusFilter} from './components/QuestionFilters';
import {QuizList} from './components/QuizList';

const SEGMENTS = ['quizzes', 'questions', 'documents'] as const;

export function ContentScreen({navigation, route}: TabScreenProps<'Content'>) {
  const {t} = useTranslation('content');
  const segment = route.params?.segment ?? 'quizzes';
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const [statusFilter, setStatusFilter] = useState<StatusFilter>('all');

  function showQuestions(filter: StatusFilter) {
    setStatusFilter(filter);
    navigation.setParams({segment: 'questions'});
  }

  return (
    <Screen
      scroll={false}
      header={
        <TeamHeader
          title={t('title')}
          actions={
            <IconButton
              icon="plus"
              variant="primary"
              label={t('addContent')}
              onPress={() => setIsAddSheetOpen(true)}
            />
          }
        />
      }>
      <SegmentedControl
        options={SEGMENTS.map(value => ({
          value,
          label: t(`segments.${value}`),
        }))}
        value={segment}
        onChange={value => navigation.setParams({segment: value})}
      />
      {segment === 'quizzes' && <QuizList onShowQuestions={showQuestions} />}
      {segment === 'questions' && (
        <QuestionList
          statusFilter={statusFilter}
          onStatusFilterChange={setStatusFilter}
        />
      )}
      {segment === 'documents' && (
        <ProGate feature="documents">
          <DocumentList />
        </ProGate>
      )}
      <AddSheet
        visible={isAddSheetOpen}
        onDismiss={() => setIsAddSheetOpen(false)}
      />
    </Screen>
  );
}

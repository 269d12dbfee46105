import {useTranslation} from 'react-i18next';
import {openContentTab, useAppNavigation} from '../../../shared/navigation';
import {Button, Column, EmptyState} from '../../../shared/ui';

export function ImportSummary({questionCount}: {questionCount: number}) {
  const {t} = useTranslation('transfer');
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="check"
      tone="success"
      title={t('import.done', {count: questionCount})}
      message={t('import.doneMessage')}>
      <Column gap="sm">
        <Button
          label={t('import.makeQuiz')}
          onPress={() => navigation.replace('QuizEditor')}
        />
        <Button
          variant="secondary"
          label={t('import.showQuestions')}
          onPress={() => openContentTab(navigation, 'questions')}
        />
      </Column>
    </EmptyState>
  );
}

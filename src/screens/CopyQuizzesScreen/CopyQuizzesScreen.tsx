import {useTranslation} from 'react-i18next';
import {useTeams} from '../../entities/team';
import {
  CopySummary,
  QuizChecklist,
  TargetTeamField,
  useQuizCopy,
} from '../../features/copy-quizzes';
import type {StackScreenProps} from '../../shared/navigation';
import {Button, EmptyState, Screen, StackHeader} from '../../shared/ui';

export function CopyQuizzesScreen({
  navigation,
}: StackScreenProps<'CopyQuizzes'>) {
  const {t} = useTranslation('transfer');
  const teamsQuery = useTeams();
  const copy = useQuizCopy();
  const header = <StackHeader title={t('copy.title')} />;

  if (copy.result) {
    return (
      <Screen header={header}>
        <CopySummary {...copy.result} />
      </Screen>
    );
  }
  if (copy.targetTeams.length === 0) {
    return (
      <Screen header={header} onRefresh={teamsQuery.refetch}>
        <EmptyState
          icon="storefront-plus-outline"
          title={t('copy.noTeamTitle')}
          message={t('copy.noTeamMessage')}
          action={{
            label: t('copy.createTeam'),
            onPress: () => navigation.navigate('CreateTeam'),
          }}
        />
      </Screen>
    );
  }
  const footer = (
    <Button
      label={
        copy.targetTeam
          ? t('copy.submit', {count: copy.quizIds.length})
          : t('copy.targetPlaceholder')
      }
      disabled={!copy.targetTeam || copy.quizIds.length === 0}
      busy={copy.isCopying}
      onPress={copy.copyQuizzes}
    />
  );
  return (
    <Screen scroll={false} header={header} footer={footer}>
      <QuizChecklist
        header={
          <TargetTeamField
            teams={copy.targetTeams}
            value={copy.targetTeam}
            onChange={copy.setTargetTeamId}
          />
        }
        selectedIds={copy.quizIds}
        onChange={copy.setQuizIds}
      />
    </Screen>
  );
}

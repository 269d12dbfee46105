import {useTranslation} from 'react-i18next';
import {useOpenTeam, type Team} from '../../../entities/team';
import {useAppNavigation} from '../../../shared/navigation';
import {Button, Column, EmptyState} from '../../../shared/ui';

interface Props {
  team: Team;
  quizCount: number;
}

export function CopySummary({team, quizCount}: Props) {
  const {t} = useTranslation(['transfer', 'common']);
  const navigation = useAppNavigation();
  const openTeam = useOpenTeam();
  const teamName = team.name;
  return (
    <EmptyState
      icon="check"
      tone="success"
      title={t('copy.done', {count: quizCount, teamName})}
      message={t('copy.doneMessage')}>
      <Column gap="sm">
        <Button
          label={t('copy.openTeam', {teamName})}
          onPress={() => openTeam(team, 'Content')}
        />
        <Button
          variant="secondary"
          label={t('common:actions.done')}
          onPress={() => navigation.goBack()}
        />
      </Column>
    </EmptyState>
  );
}

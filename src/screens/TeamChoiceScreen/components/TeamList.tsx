import {useTranslation} from 'react-i18next';
import {
  restaurantTypeIcons,
  useOpenTeam,
  useTeamSelection,
  type Team,
} from '../../../entities/team';
import {
  Chip,
  EmptyState,
  ListGroup,
  ListRow,
  SectionTitle,
} from '../../../shared/ui';

export function TeamList({teams}: {teams: Team[]}) {
  const {t} = useTranslation('teams');
  const {activeTeam} = useTeamSelection();
  const openTeam = useOpenTeam();

  if (teams.length === 0) {
    return (
      <EmptyState
        icon="account-group-outline"
        title={t('choice.emptyTitle')}
        message={t('choice.emptyMessage')}
      />
    );
  }
  return (
    <>
      <ListGroup>
        {teams.map(team => (
          <ListRow
            key={team.id}
            icon={restaurantTypeIcons[team.restaurantType]}
            title={team.name}
            subtitle={t('choice.summary', {
              role: t(`roles.${team.role}`),
              count: team.memberCount,
            })}
            trailing={
              team.id === activeTeam?.id ? (
                <Chip tone="primary" label={t('choice.current')} />
              ) : undefined
            }
            onPress={() => openTeam(team)}
          />
        ))}
      </ListGroup>
      <SectionTitle title={t('choice.addTeam')} />
    </>
  );
}

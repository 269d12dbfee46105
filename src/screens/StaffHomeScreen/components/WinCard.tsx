import {useTranslation} from 'react-i18next';
import {buildUserStorageKey, useCurrentUser} from '../../../entities/session';
import {useActiveTeam} from '../../../entities/team';
import {useStoredValue} from '../../../shared/lib';
import {useAppNavigation} from '../../../shared/navigation';
import {useServices} from '../../../shared/services';
import {
  Button,
  Card,
  Celebration,
  Column,
  IconButton,
  IconTile,
  Row,
  Text,
} from '../../../shared/ui';

export function WinCard({cycleId}: {cycleId: string}) {
  const {t} = useTranslation(['home', 'common']);
  const navigation = useAppNavigation();
  const [dismissedCycleId, setDismissedCycleId] = useStoredValue(
    useServices().keyValueStorage,
    buildUserStorageKey(
      useCurrentUser().id,
      `dismissedWin/${useActiveTeam().id}`,
    ),
  );
  if (dismissedCycleId === undefined || dismissedCycleId === cycleId) {
    return null;
  }
  return (
    <>
      <Card>
        <Row gap="md">
          <IconTile round icon="trophy" tone="warning" size={56} />
          <Column fill gap="none" align="flex-start">
            <Text role="heading" variant="section">
              {t('win.title')}
            </Text>
            <Button
              compact
              variant="text"
              label={t('win.action')}
              onPress={() => navigation.navigate('CycleStandings', {cycleId})}
            />
          </Column>
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('common:actions.close')}
            onPress={() => setDismissedCycleId(cycleId)}
          />
        </Row>
      </Card>
      <Celebration />
    </>
  );
}

import {useTranslation} from 'react-i18next';
import {TeamHeader, useActiveTeam} from '../../entities/team';
import {Chat} from '../../features/ask-assistant';
import {GapList} from '../../features/resolve-gaps';
import {ProGate} from '../../features/upgrade-plan';
import type {TabScreenProps} from '../../shared/navigation';
import {Column, makeStyles, Screen, SegmentedControl} from '../../shared/ui';

const SEGMENTS = ['chat', 'gaps'] as const;

export function AssistantScreen({
  navigation,
  route,
}: TabScreenProps<'Assistant'>) {
  const styles = useStyles();
  const {t} = useTranslation(['assistant', 'common']);
  const isAdmin = useActiveTeam().role === 'admin';
  const showsGaps = isAdmin && route.params?.segment === 'gaps';
  return (
    <Screen
      scroll={false}
      header={<TeamHeader title={t('common:tabs.assistant')} />}>
      {isAdmin && (
        <SegmentedControl
          options={SEGMENTS.map(value => ({
            value,
            label: t(`segments.${value}`),
          }))}
          value={showsGaps ? 'gaps' : 'chat'}
          onChange={segment => navigation.setParams({segment})}
        />
      )}
      <ProGate feature={showsGaps ? 'gaps' : 'assistant'}>
        {/* The chat stays mounted, so that its unsent text survives. */}
        <Column fill style={showsGaps && styles.hidden}>
          <Chat />
        </Column>
        {showsGaps && <GapList />}
      </ProGate>
    </Screen>
  );
}

const useStyles = makeStyles(() => ({hidden: {display: 'none'}}));

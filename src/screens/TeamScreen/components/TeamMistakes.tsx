import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useTeamMap} from '../../../entities/knowledge';
import {MistakeList} from '../../../features/view-mistakes';
import {Avatar, FilterBar, FilterChip, OptionSheet} from '../../../shared/ui';

export function TeamMistakes() {
  const {t} = useTranslation('knowledge');
  const staff = useTeamMap().data?.members ?? [];
  const [memberId, setMemberId] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const member = staff.find(({id}) => id === memberId);
  return (
    <>
      {staff.length > 0 && (
        <FilterBar>
          <FilterChip
            label={t('mistakes.team')}
            selected={!member}
            onPress={() => setMemberId(null)}
          />
          <FilterChip
            dropdown
            label={member?.displayName ?? t('mistakes.choosePerson')}
            selected={member !== undefined}
            onPress={() => setIsPickerOpen(true)}
          />
        </FilterBar>
      )}
      <MistakeList
        key={member?.id}
        scope={member ? {kind: 'member', memberId: member.id} : {kind: 'team'}}
      />
      <OptionSheet
        visible={isPickerOpen}
        onDismiss={() => setIsPickerOpen(false)}
        title={t('mistakes.choosePerson')}
        options={staff.map(({id, displayName}) => ({
          value: id,
          label: displayName,
          leading: <Avatar name={displayName} />,
        }))}
        value={memberId}
        onSelect={setMemberId}
      />
    </>
  );
}

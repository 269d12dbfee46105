import {useTranslation} from 'react-i18next';
import {
  AddPacksButton,
  PackChecklist,
  usePackSelection,
  useStarterPacks,
} from '../../features/add-starter-packs';
import {QueryView, Screen, StackHeader} from '../../shared/ui';

export function StarterPacksScreen() {
  const {t} = useTranslation('transfer');
  const query = useStarterPacks();
  const selection = usePackSelection(query.data?.items);
  const {selectedIds} = selection;
  return (
    <Screen
      header={<StackHeader title={t('packs.title')} />}
      footer={
        query.data?.items.some(pack => !pack.added) && (
          <AddPacksButton
            label={t('packs.add', {count: selectedIds.length})}
            packIds={selectedIds}
          />
        )
      }
      onRefresh={query.refetch}>
      <QueryView query={query}>
        {list => <PackChecklist {...list} selection={selection} />}
      </QueryView>
    </Screen>
  );
}

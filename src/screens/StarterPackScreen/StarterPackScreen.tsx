import {useTranslation} from 'react-i18next';
import {
  AddPacksButton,
  PackPreview,
  useStarterPacks,
} from '../../features/add-starter-packs';
import type {StackScreenProps} from '../../shared/navigation';
import {ErrorState, QueryView, Screen, StackHeader} from '../../shared/ui';

export function StarterPackScreen({route}: StackScreenProps<'StarterPack'>) {
  const {t} = useTranslation('transfer');
  const query = useStarterPacks();
  const pack = query.data?.items.find(({id}) => id === route.params.packId);
  return (
    <Screen
      header={<StackHeader title={pack?.title ?? t('packs.title')} />}
      footer={
        pack &&
        !pack.added && (
          <AddPacksButton label={t('packs.addThis')} packIds={[pack.id]} />
        )
      }
      onRefresh={query.refetch}>
      <QueryView query={query}>
        {({edition}) =>
          pack ? (
            <PackPreview pack={pack} edition={edition} />
          ) : (
            <ErrorState error="not_found" onRetry={query.refetch} />
          )
        }
      </QueryView>
    </Screen>
  );
}

import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../shared/api';
import {Banner, ListGroup, SectionTitle, Text} from '../../../shared/ui';
import type {usePackSelection} from '../hooks/usePackSelection';
import type {StarterPack} from '../hooks/useStarterPacks';
import {EditionNotice} from './EditionNotice';
import {PackRow} from './PackRow';

type Selection = ReturnType<typeof usePackSelection>;

interface SectionProps {
  title: string;
  packs: StarterPack[];
  selection: Selection;
}

function PackSection({title, packs, selection}: SectionProps) {
  if (packs.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={title} />
      <ListGroup>
        {packs.map(pack => (
          <PackRow
            key={pack.id}
            pack={pack}
            isSelected={selection.selectedIds.includes(pack.id)}
            onChange={isSelected => selection.setSelected(pack.id, isSelected)}
          />
        ))}
      </ListGroup>
    </>
  );
}

type Props = Schemas['StarterPackList'] & {selection: Selection};

export function PackChecklist({items, edition, selection}: Props) {
  const {t} = useTranslation('transfer');
  return (
    <>
      {items.every(pack => pack.added) ? (
        <Banner tone="success" message={t('packs.allAdded')} />
      ) : (
        <Text variant="small" color="textSecondary">
          {t('packs.intro')}
        </Text>
      )}
      <EditionNotice edition={edition} />
      <PackSection
        title={t('packs.suggested')}
        packs={items.filter(pack => pack.suggested)}
        selection={selection}
      />
      <PackSection
        title={t('packs.others')}
        packs={items.filter(pack => !pack.suggested)}
        selection={selection}
      />
    </>
  );
}

import {useState} from 'react';
import type {StarterPack} from './useStarterPacks';

/** Starts with the suggested packs selected, unless the team already has a pack. */
export function usePackSelection(packs: StarterPack[] = []) {
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const isFirstSelection = !packs.some(pack => pack.added);
  return {
    selectedIds: packs
      .filter(pack => !pack.added)
      .filter(pack => choices[pack.id] ?? (isFirstSelection && pack.suggested))
      .map(pack => pack.id),
    setSelected: (packId: string, isSelected: boolean) =>
      setChoices(current => ({...current, [packId]: isSelected})),
  };
}

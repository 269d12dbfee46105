import type {Schemas} from '../../../shared/api';
import {Avatar, IconTile} from '../../../shared/ui';

interface Props {
  entry: Schemas['LeaderboardEntry'];
  size?: number;
}

export function EntryAvatar({entry, size = 36}: Props) {
  if (entry.isFormer) {
    return <IconTile round icon="account" tone="neutral" size={size} />;
  }
  return (
    <Avatar
      name={entry.displayName}
      size={size}
      tone={entry.rank === undefined ? 'neutral' : undefined}
    />
  );
}

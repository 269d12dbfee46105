import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../shared/api';
import {Chip, type IconName, type Tone} from '../../../shared/ui';

type MemberStatus = Schemas['LeaderboardEntry']['status'];

const APPEARANCES: Record<MemberStatus, {tone: Tone; icon?: IconName}> = {
  met_goal: {tone: 'success', icon: 'check'},
  below_goal: {tone: 'error'},
  incomplete: {tone: 'warning'},
  resting: {tone: 'primary', icon: 'sleep'},
  nothing_due: {tone: 'neutral'},
  former: {tone: 'neutral'},
};

interface Props {
  status: MemberStatus;
  quizCount: number;
  requiredCount: number;
}

export function MemberStatusChip({status, quizCount, requiredCount}: Props) {
  const {t} = useTranslation('leaderboard');
  return (
    <Chip
      {...APPEARANCES[status]}
      label={t(`status.${status}`, {quizCount, requiredCount})}
    />
  );
}

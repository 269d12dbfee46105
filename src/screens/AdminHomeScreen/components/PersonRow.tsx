import {useTranslation} from 'react-i18next';
import {MemberStatusChip} from '../../../entities/cycle';
import type {Schemas} from '../../../shared/api';
import {formatPercent} from '../../../shared/lib';
import {useAppNavigation} from '../../../shared/navigation';
import {Avatar, ListRow} from '../../../shared/ui';

export function PersonRow({member}: {member: Schemas['OverviewMember']}) {
  const {t} = useTranslation('overview');
  const navigation = useAppNavigation();
  const {id, displayName, quizCount, correctCount, answerCount} = member;
  return (
    <ListRow
      leading={<Avatar name={displayName} />}
      title={displayName}
      subtitle={
        quizCount === 0
          ? undefined
          : t('people.progress', {
              count: quizCount,
              accuracy: formatPercent(correctCount, answerCount),
            })
      }
      trailing={<MemberStatusChip {...member} />}
      onPress={() => navigation.navigate('Person', {memberId: id})}
    />
  );
}

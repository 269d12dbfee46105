import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../../shared/navigation';
import {Checkbox, Icon, IconButton, ListRow, Text} from '../../../shared/ui';
import type {StarterPack} from '../hooks/useStarterPacks';

interface Props {
  pack: StarterPack;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

export function PackRow({pack, isSelected, onChange}: Props) {
  const {t} = useTranslation('transfer');
  const navigation = useAppNavigation();
  const questions = pack.quizzes.flatMap(quiz => quiz.questions);
  const rowProps = {
    title: pack.title,
    subtitle: pack.description,
    action: (
      <IconButton
        icon="eye-outline"
        variant="tonal"
        label={t('packs.preview', {title: pack.title})}
        onPress={() => navigation.navigate('StarterPack', {packId: pack.id})}
      />
    ),
  };
  if (pack.added) {
    return (
      <ListRow
        {...rowProps}
        leading={<Icon name="check-circle" color="success" />}>
        <Text variant="captionStrong" color="success">
          {t('packs.added')}
        </Text>
      </ListRow>
    );
  }
  return (
    <Checkbox {...rowProps} checked={isSelected} onChange={onChange}>
      <Text variant="captionStrong" color="primary">
        {t('quizCount', {count: pack.quizzes.length})} ·{' '}
        {t('questionCount', {count: questions.length})}
      </Text>
    </Checkbox>
  );
}

import {useTranslation} from 'react-i18next';
import {useMergeTopic, type Topic} from '../../../entities/topic';
import {OptionSheet, useConfirm, useSnackbar} from '../../../shared/ui';

interface Props {
  source: Topic;
  targets: Topic[];
  onDismiss: () => void;
}

export function MergeTopicSheet({source, targets, onDismiss}: Props) {
  const {t} = useTranslation('content');
  const confirm = useConfirm();
  const {showMessage, showError} = useSnackbar();
  const mergeTopic = useMergeTopic();

  async function mergeInto(targetTopicId: string) {
    const names = {
      source: source.name,
      target: targets.find(({id}) => id === targetTopicId)?.name,
    };
    const isConfirmed = await confirm({
      title: t('topics.mergeTitle', names),
      message: t('topics.mergeMessage', names),
      confirmLabel: t('topics.mergeConfirm'),
      destructive: true,
    });
    if (isConfirmed) {
      await mergeTopic
        .mutateAsync({topicId: source.id, body: {targetTopicId}})
        .then(() => showMessage(t('topics.merged')), showError);
    }
  }

  return (
    <OptionSheet
      visible
      onDismiss={onDismiss}
      title={t('topics.mergeInto', {name: source.name})}
      options={targets.map(topic => ({
        value: topic.id,
        label: topic.name,
        icon: 'tag-outline',
        subtitle: t('questionCount', {count: topic.questionCount}),
      }))}
      onSelect={mergeInto}
    />
  );
}

import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {getOtherLanguage} from '../../../entities/content';
import {useRenameTopic, type Topic} from '../../../entities/topic';
import {createSubmitHandler, limits} from '../../../shared/api';
import {
  Button,
  FormError,
  FormTextField,
  Sheet,
  useDismissGuard,
  useSnackbar,
} from '../../../shared/ui';

interface Props {
  topic: Topic;
  onDismiss: () => void;
  /** Omitted when there is no other topic to merge into. */
  onMerge?: () => void;
}

export function RenameTopicSheet({topic, onDismiss, onMerge}: Props) {
  const {t} = useTranslation(['content', 'common']);
  const {showMessage} = useSnackbar();
  const renameTopic = useRenameTopic();
  const form = useForm({
    defaultValues: {name: topic.name, translatedName: topic.translatedName},
  });
  const requestDismiss = useDismissGuard(form.formState.isDirty, onDismiss);

  const submitForm = createSubmitHandler(form, async body => {
    await renameTopic.mutateAsync({topicId: topic.id, body});
    showMessage(t('topics.saved'));
    onDismiss();
  });

  return (
    <Sheet visible onDismiss={requestDismiss} title={t('topics.editTitle')}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('topics.name')}
        limits={limits.TopicRequest.name}
        required
      />
      <FormTextField
        control={form.control}
        name="translatedName"
        label={t('topics.translatedName', {
          language: t(`languages.${getOtherLanguage(topic.language)}`),
        })}
        limits={limits.TopicRequest.translatedName}
      />
      <FormError control={form.control} />
      <Button
        label={t('common:actions.save')}
        busy={renameTopic.isPending}
        onPress={submitForm}
      />
      {onMerge && (
        <Button
          variant="text"
          icon="call-merge"
          label={t('topics.merge')}
          onPress={onMerge}
        />
      )}
    </Sheet>
  );
}

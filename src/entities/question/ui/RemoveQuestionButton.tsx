import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, useConfirm, useSnackbar} from '../../../shared/ui';
import {useSetQuestionStatus} from '../hooks/queries';
import type {Question} from '../model/types';

interface Props
  extends Pick<ComponentProps<typeof Button>, 'compact' | 'style' | 'variant'> {
  question: Question;
  onRemoved?: () => void;
}

/** Discards a draft or retires an approved question, after confirmation. */
export function RemoveQuestionButton({question, onRemoved, ...props}: Props) {
  const {t} = useTranslation('content');
  const confirm = useConfirm();
  const {showMessage, showError} = useSnackbar();
  const setStatus = useSetQuestionStatus();
  const status = question.status === 'draft' ? 'discarded' : 'retired';

  async function removeQuestion() {
    const isConfirmed = await confirm({
      title: t(`removal.${status}.title`),
      message: t(`removal.${status}.message`),
      confirmLabel: t(`removal.${status}.confirm`),
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await setStatus.mutateAsync({questionId: question.id, status});
      showMessage(t(`removal.${status}.done`));
      onRemoved?.();
    } catch (error) {
      showError(error);
    }
  }

  return (
    <Button
      variant="dangerText"
      label={t(`removal.${status}.${props.compact ? 'confirm' : 'label'}`)}
      busy={setStatus.isPending}
      onPress={removeQuestion}
      {...props}
    />
  );
}

import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useActiveTeam} from '../../../entities/team';
import {
  createSubmitHandler,
  limits,
  useApi,
  type Schemas,
} from '../../../shared/api';
import {
  Button,
  FormError,
  FormTextField,
  Sheet,
  useSnackbar,
} from '../../../shared/ui';
import {ReasonField} from './ReasonField';

type ReportRequest = Schemas['QuestionReportRequest'];

interface Props {
  questionId: string;
  visible: boolean;
  onDismiss: () => void;
  onSent: () => void;
}

export function ReportSheet({questionId, onSent, ...sheetProps}: Props) {
  const {t} = useTranslation('content');
  const api = useApi();
  const {id: teamId} = useActiveTeam();
  const {showMessage} = useSnackbar();
  const form = useForm<ReportRequest>({defaultValues: {comment: ''}});
  const {control} = form;

  const submitForm = createSubmitHandler(form, async body => {
    await api.post('/teams/{teamId}/questions/{questionId}/reports', {
      path: {teamId, questionId},
      body,
    });
    showMessage(t('report.sent'));
    onSent();
  });

  return (
    <Sheet
      {...sheetProps}
      title={t('report.title')}
      footer={
        <>
          <FormError control={control} />
          <Button
            label={t('report.send')}
            busy={form.formState.isSubmitting}
            onPress={submitForm}
          />
        </>
      }>
      <ReasonField control={control} />
      <FormTextField
        control={control}
        name="comment"
        label={t('report.comment')}
        hint={t('report.privacy')}
        limits={limits.QuestionReportRequest.comment}
        counter
        multiline
      />
    </Sheet>
  );
}

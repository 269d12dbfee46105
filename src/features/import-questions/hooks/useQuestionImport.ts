import {useMutation} from '@tanstack/react-query';
import {useContentMutation} from '../../../entities/content';
import {useActiveTeam} from '../../../entities/team';
import {ApiError, useApi} from '../../../shared/api';
import {useServices, type PickedFile} from '../../../shared/services';
import {useSnackbar} from '../../../shared/ui';

/** Equals `spreadsheet.MaxFileBytes` on the server. */
const MAX_FILE_BYTES = 5 * 1024 * 1024;

function buildForm(file: PickedFile) {
  const form = new FormData();
  file.appendTo(form, 'file');
  return form;
}

/** The server keeps nothing from a preview, so importing uploads the file again. */
export function useQuestionImport() {
  const api = useApi();
  const path = {teamId: useActiveTeam().id};
  const {documentPicker} = useServices();
  const {showError} = useSnackbar();
  const preview = useMutation({
    async mutationFn(file: PickedFile) {
      if (file.sizeBytes > MAX_FILE_BYTES) {
        throw new ApiError('spreadsheet_too_large');
      }
      return api.upload('/teams/{teamId}/question-import/preview', {
        path,
        form: buildForm(file),
      });
    },
  });
  const submission = useContentMutation((file: PickedFile) =>
    api.upload('/teams/{teamId}/question-import', {
      path,
      form: buildForm(file),
    }),
  );

  async function pickFile() {
    const file = await documentPicker.pickFile('spreadsheet').catch(showError);
    if (file) {
      preview.mutate(file);
    }
  }

  function importFile() {
    if (preview.variables) {
      submission.mutate(preview.variables, {
        onError: error => showError(error),
      });
    }
  }

  return {
    fileName: preview.variables?.name,
    rows: preview.data?.rows,
    previewError: preview.error,
    isChecking: preview.isPending,
    isImporting: submission.isPending,
    importedCount: submission.data?.questionCount,
    pickFile,
    importFile,
  };
}

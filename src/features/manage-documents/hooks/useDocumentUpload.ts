import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useActiveTeam} from '../../../entities/team';
import {ApiError, invalidateTeamResources, useApi} from '../../../shared/api';
import {useServices, type PickedFile} from '../../../shared/services';
import {useSnackbar} from '../../../shared/ui';
import {validateFile} from '../lib/validateFile';

export type UploadState =
  | {status: 'idle'}
  | {status: 'uploading'; fileName: string; fraction: number; cancel(): void}
  | {status: 'failed'; fileName: string; error: unknown; retry?(): void};

/** Picks and uploads a new document, or a new file for `documentId`. */
export function useDocumentUpload(documentId?: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const teamId = useActiveTeam().id;
  const {documentPicker} = useServices();
  const {showMessage, showError} = useSnackbar();
  const {t} = useTranslation('documents');
  const [state, setState] = useState<UploadState>({status: 'idle'});
  const reset = () => setState({status: 'idle'});

  // An upload outlives its screen, and a failure must still be shown.
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  function sendFile(file: PickedFile, controller: AbortController) {
    const form = new FormData();
    file.appendTo(form, 'file');
    const {signal} = controller;
    const cancel = () => controller.abort();
    const uploading = {
      status: 'uploading',
      fileName: file.name,
      cancel,
    } as const;
    // Progress events are throttled, so the last one can follow the outcome.
    const onProgress = (fraction: number) =>
      setState(current =>
        current.status === 'uploading' ? {...current, fraction} : current,
      );
    setState({...uploading, fraction: 0});
    return documentId
      ? api.upload('/teams/{teamId}/documents/{documentId}/replace', {
          path: {teamId, documentId},
          form,
          signal,
          onProgress,
        })
      : api.upload('/teams/{teamId}/documents', {
          path: {teamId},
          form,
          signal,
          onProgress,
        });
  }

  async function uploadFile(file: PickedFile) {
    const controller = new AbortController();
    try {
      await sendFile(file, controller);
      showMessage(t('upload.done', {fileName: file.name}));
    } catch (error) {
      if (!controller.signal.aborted) {
        return reportFailure(file, error);
      }
    }
    // A cancellation can come after the server has stored the file.
    await invalidateTeamResources(queryClient, teamId, 'documents', 'content');
    reset();
  }

  function reportFailure(file: PickedFile, error: unknown) {
    const fieldError = error instanceof ApiError ? error.fields[0] : undefined;
    const retry = fieldError ? undefined : () => uploadFile(file);
    const cause = fieldError ?? error;
    setState({status: 'failed', fileName: file.name, error: cause, retry});
    if (!isMounted.current) {
      showError(cause);
    }
  }

  async function pickFile() {
    const file = await documentPicker.pickFile('manual').catch(showError);
    if (!file) {
      return;
    }
    const error = validateFile(file);
    if (error) {
      setState({status: 'failed', fileName: file.name, error});
    } else {
      await uploadFile(file);
    }
  }

  return {state, isUploading: state.status === 'uploading', pickFile, reset};
}

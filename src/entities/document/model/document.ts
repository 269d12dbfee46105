import type {Schemas} from '../../../shared/api';

export type Document = Schemas['Document'];
export type Draft = Schemas['Draft'];
export type DocumentState = Document['status'] | 'generating';

export function getDocumentState(document: Document): DocumentState {
  return document.isGenerating ? 'generating' : document.status;
}

/** Reports whether the document failed in a way that only another file fixes. */
export function needsAnotherFile({failureReason}: Document): boolean {
  return (
    failureReason !== undefined &&
    failureReason !== 'generation_failed' &&
    failureReason !== 'processing_failed'
  );
}

export function hasRunningJob(document: Document): boolean {
  return document.isGenerating || document.status === 'processing';
}

import type {Schemas} from '../../../shared/api';

export type Document = Schemas['Document'];
export type Draft = Schemas['Draft'];
export type DocumentState = Document['status'] | 'generating';

export function getDocumentState(document: Document): DocumentState {
  return document.isGenerating ? 'generating' : document.status;
}

export function hasRunningJob(document: Document): boolean {
  return document.isGenerating || document.status === 'processing';
}

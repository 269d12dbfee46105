import type {Schemas} from '../../../src/shared/api';
import {createId} from '../createId';
import {findRecord, removeRecord} from '../errors';
import type {Store} from '../registry';
import type {Handlers} from '../types';

type Document = Schemas['Document'];

export function createDocumentRecords() {
  return {documents: [] as Document[], canGenerate: true};
}

export function buildDocument(values: Partial<Document> = {}): Document {
  return {
    id: createId('document'),
    fileName: 'Closing checklist.pdf',
    sizeBytes: 245_760,
    mime: 'application/pdf',
    status: 'ready',
    pageCount: 2,
    chunkCount: 4,
    usedChunkCount: 0,
    isGenerating: false,
    draftCount: 0,
    approvedCount: 0,
    flaggedCount: 0,
    createdAt: '2027-01-04T15:00:00Z',
    ...values,
  };
}

function describeUpload(form: FormData | undefined): Partial<Document> {
  const file: unknown = form?.getAll('file')[0];
  return {
    fileName: file instanceof File ? file.name : '',
    status: 'processing',
  };
}

function updateDocument(store: Store, id: string, values: Partial<Document>) {
  const document = findRecord(store.documents, record => record.id === id);
  return Object.assign(document, {failureReason: undefined}, values);
}

function toDraft({source, ...question}: Schemas['Question']): Schemas['Draft'] {
  return {
    ...question,
    source: source && {...source, textBefore: 'Before. ', textAfter: ' After.'},
  };
}

export const documentsHandlers: Handlers<'documents'> = {
  'GET /teams/{teamId}/documents': ({store}) => ({
    items: store.documents,
    canGenerate: store.canGenerate,
  }),
  'POST /teams/{teamId}/documents': ({store, form}) => {
    const document = buildDocument(describeUpload(form));
    store.documents.unshift(document);
    return document;
  },
  'POST /teams/{teamId}/documents/{documentId}/replace': ({
    store,
    path,
    form,
  }) => updateDocument(store, path.documentId, describeUpload(form)),
  'DELETE /teams/{teamId}/documents/{documentId}': ({store, path}) =>
    removeRecord(store.documents, ({id}) => id === path.documentId),
  'POST /teams/{teamId}/documents/{documentId}/generate': ({store, path}) =>
    updateDocument(store, path.documentId, {isGenerating: true}),
  'POST /teams/{teamId}/documents/{documentId}/retry': ({store, path}) =>
    updateDocument(store, path.documentId, {status: 'processing'}),
  'POST /teams/{teamId}/documents/{documentId}/keep': ({store, path}) =>
    updateDocument(store, path.documentId, {status: 'ready'}),
  'GET /teams/{teamId}/drafts': ({store, query: {documentId}}) => ({
    items: store.questions
      .filter(({status}) => status === 'draft')
      .filter(({source}) => !documentId || source?.documentId === documentId)
      .map(toDraft),
  }),
};

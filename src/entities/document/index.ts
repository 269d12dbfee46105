export {useDocuments} from './hooks/useDocuments';
export {useDrafts} from './hooks/useDrafts';
export {
  getDocumentState,
  needsAnotherFile,
  type Document,
  type Draft,
} from './model/document';
export {DocumentRow} from './ui/DocumentRow';

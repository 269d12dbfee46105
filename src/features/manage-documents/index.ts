export {DocumentDetails} from './ui/DocumentDetails';
export {DocumentList} from './ui/DocumentList';

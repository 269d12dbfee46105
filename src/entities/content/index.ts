export {getOtherLanguage} from './model/getOtherLanguage';
export {mergePages} from './model/paging';
export {useContentMutation} from './hooks/useContentMutation';
export {useContentSummary} from './hooks/useContentSummary';

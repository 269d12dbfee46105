export {getOtherLanguage} from './model/getOtherLanguage';
export {loadNextPage, mergePages} from './model/paging';
export {useContentMutation} from './model/useContentMutation';
export {useContentSummary} from './model/useContentSummary';

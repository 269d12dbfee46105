export {getOtherLanguage} from './model/getOtherLanguage';
export {loadNextPage, mergePages} from './model/offsetPaging';
export {useContentMutation} from './model/useContentMutation';
export {useContentSummary} from './model/useContentSummary';

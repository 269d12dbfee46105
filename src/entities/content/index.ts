export {getOtherLanguage} from './model/getOtherLanguage';
export {loadNextPage, offsetPaging} from './model/offsetPaging';
export {useContentMutation} from './model/useContentMutation';
export {useContentSummary} from './model/useContentSummary';

export {getOtherLanguage} from './model/getOtherLanguage';
export {mergePages} from './model/paging';
export {useContentMutation} from './model/useContentMutation';
export {useContentSummary} from './model/useContentSummary';

export {DraftReviewScreen} from './DraftReviewScreen';

import type {Schemas} from '../../../shared/api';

export type Question = Schemas['Question'];

export interface QuestionFilter {
  search?: string;
  status?: Exclude<Question['status'], 'discarded'>;
  topicId?: string;
  sourceDocumentId?: string;
  needsReview?: boolean;
  ids?: string[];
}

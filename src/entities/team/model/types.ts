import type {Schemas} from '../../../shared/api';

/** A team together with the current user's role in it. */
export type Team = Schemas['Team'];

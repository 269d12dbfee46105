import type {cycleSettings as english} from '../en/cycleSettings';

export const cycleSettings: typeof english = {
  errors: {},
};

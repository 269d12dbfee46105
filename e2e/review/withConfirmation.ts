import type {Scenario} from './types';

/** Extends a scenario with the confirmation that the topmost button `name` opens. */
export function withConfirmation(
  createScenario: () => Promise<Scenario>,
  name: string | RegExp,
) {
  return async (): Promise<Scenario> => ({
    ...(await createScenario()),
    getConfirmTrigger: page =>
      page.getByRole('button', {name, exact: true}).last(),
  });
}

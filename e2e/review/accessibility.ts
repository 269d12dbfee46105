import AxeBuilder from '@axe-core/playwright';
import {expect, test, type Page} from '@playwright/test';
import {listScreens} from './listScreens';
import {ScenarioPage} from './ScenarioPage';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Scrolling by keyboard is a browser concern that a phone does not have. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

async function findViolations(page: Page) {
  const {violations} = await new AxeBuilder({page})
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.failureSummary}\n${node.html}`),
  );
}

for (const screen of listScreens()) {
  test(`${screen.id} ${screen.state} meets WCAG AA`, async ({page}) => {
    const scenarioPage = new ScenarioPage(page, await screen.createScenario());
    await scenarioPage.signIn();
    await scenarioPage.open();

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({colorScheme});
      await scenarioPage.waitUntilIdle();
      expect(await findViolations(page), colorScheme).toEqual([]);
    }
  });
}

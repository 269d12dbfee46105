// Writes build/screenshots/<area>/<screen>.<state>.<variant>.png.
// Filter screens with `-g area/screen`, and the rest with the comma-separated
// STATES and VARIANTS environment variables.
import {test, type Page} from '@playwright/test';
import {listScreens} from './listScreens';
import {ScenarioPage} from './ScenarioPage';

const REGULAR_PHONE = {width: 390, height: 844};
const SMALL_PHONE = {width: 320, height: 568};

const VARIANTS = [
  {name: 'light', colorScheme: 'light', language: 'en', size: REGULAR_PHONE},
  {name: 'dark', colorScheme: 'dark', language: 'en', size: REGULAR_PHONE},
  {name: 'spanish', colorScheme: 'dark', language: 'es', size: SMALL_PHONE},
] as const;

function isSelected(filter: string | undefined, name: string) {
  return !filter || filter.split(',').includes(name);
}

const isStateSelected = (state: string) =>
  isSelected(process.env.STATES, state);

async function applyVariant(page: Page, variant: (typeof VARIANTS)[number]) {
  await page.setViewportSize(variant.size);
  await page.emulateMedia({colorScheme: variant.colorScheme});
  await page.evaluate(async language => {
    await window.i18n.changeLanguage(language);
  }, variant.language);
}

for (const screen of listScreens()) {
  test(`${screen.id} ${screen.state}`, async ({page, context}) => {
    const scenario = await screen.createScenario();
    const scenarioPage = new ScenarioPage(page, scenario);
    const loadsData =
      screen.state === 'filled' &&
      (screen.loadsData ?? Boolean(scenario.account && !scenario.interact));

    async function captureVariants(state: string) {
      for (const variant of VARIANTS) {
        if (
          isStateSelected(state) &&
          isSelected(process.env.VARIANTS, variant.name)
        ) {
          await applyVariant(page, variant);
          await scenarioPage.waitUntilIdle();
          await page.screenshot({
            path: `build/screenshots/${screen.id}.${state}.${variant.name}.png`,
          });
        }
      }
    }

    await scenarioPage.signIn();
    if (loadsData && ['loading', 'error'].some(isStateSelected)) {
      await scenarioPage.holdReads();
      await scenarioPage.open();
      await captureVariants('loading');
      await scenarioPage.failReads();
      await captureVariants('error');
      await scenarioPage.passReads();
      await applyVariant(page, VARIANTS[0]);
    }

    await scenarioPage.open();
    await scenarioPage.waitUntilIdle();
    await captureVariants(screen.state);
    if (loadsData) {
      await context.setOffline(true);
      await captureVariants('offline');
    }
  });
}

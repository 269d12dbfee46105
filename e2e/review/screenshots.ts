// Writes build/screenshots/<area>/<screen>.<state>.<variant>.png.
// Filter screens with `-g area/screen`, and the rest with the comma-separated
// STATES and VARIANTS environment variables.
import {test} from '@playwright/test';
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

for (const screen of listScreens()) {
  test(`${screen.id} ${screen.state}`, async ({page, context}) => {
    const scenario = await screen.createScenario();
    const scenarioPage = new ScenarioPage(page, scenario);
    const isInteractive = scenario.interact ?? scenario.getConfirmTrigger;
    const loadsData =
      screen.state === 'filled' &&
      (screen.loadsData ?? Boolean(scenario.account && !isInteractive));

    async function applyVariant(variant: (typeof VARIANTS)[number]) {
      if (scenario.getConfirmTrigger && variant.language !== 'en') {
        await scenarioPage.open(variant.language);
      }
      await page.setViewportSize(variant.size);
      await page.emulateMedia({colorScheme: variant.colorScheme});
      await scenarioPage.changeLanguage(variant.language);
    }

    async function captureVariants(state: string) {
      for (const variant of VARIANTS) {
        if (
          isStateSelected(state) &&
          isSelected(process.env.VARIANTS, variant.name)
        ) {
          // Content is refetched in the variant's language before going offline.
          await context.setOffline(false);
          await applyVariant(variant);
          await scenarioPage.waitUntilIdle();
          if (state === 'offline') {
            await context.setOffline(true);
            await scenarioPage.waitUntilIdle();
          }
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
      await applyVariant(VARIANTS[0]);
    }

    await scenarioPage.open();
    await scenarioPage.waitUntilIdle();
    await captureVariants(screen.state);
    if (loadsData) {
      await captureVariants('offline');
    }
  });
}

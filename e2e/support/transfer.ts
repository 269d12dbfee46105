import {readFile} from 'node:fs/promises';
import type {Page} from '@playwright/test';
import {createTeam} from './accounts';
import {createActiveQuiz} from './content';
import {pressButton} from './interactions';

/** Five valid rows, an invalid answer in row 9 and a duplicate in row 10. */
export const MENU_QUESTIONS = `Harbor Grill spring menu

Topic;Question;Answer;Explanation
Menu;The jalapeño poppers contain dairy.;yes;They are filled with cream cheese.
Menu;The crème brûlée is vegan.;F;It has eggs and cream.
Menu;The chowder is thickened with flour.;1;
Bar;A glass makes a good ice scoop.;falso;Glass can chip into the ice.
Bar;The house margarita is shaken.;verdadero;
Menu;The fries share a fryer with the shrimp.;sometimes;
Menu;The crème brûlée is vegan.;FALSE;
`;

/** Presses a button that opens the share sheet, and returns the shared file's text. */
export async function readSharedFile(page: Page, buttonName: string | RegExp) {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return readFile(await (await download).path(), 'utf8');
}

/** Creates a team with two quizzes, and an empty second team of the same admin. */
export async function createTwoTeams() {
  const source = await createTeam();
  await createActiveQuiz(source, {title: 'Closing checklist'});
  await createActiveQuiz(source, {title: 'Wine list'});
  return {source, target: await createTeam('Dockside Bar', source)};
}

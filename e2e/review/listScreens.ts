import {readdirSync} from 'node:fs';
import {join, parse} from 'node:path';
import type {ScreenDefinition} from './types';

const SCREENS_DIRECTORY = join(__dirname, '../screens');

/** Lists each scenario of the `screens` array that every area's file exports. */
export function listScreens() {
  return readdirSync(SCREENS_DIRECTORY).flatMap(fileName => {
    const screens: ScreenDefinition[] = require(join(
      SCREENS_DIRECTORY,
      fileName,
    )).screens;
    return screens.flatMap(screen =>
      (['filled', 'empty'] as const).flatMap(state => {
        const createScenario = screen[state];
        const id = `${parse(fileName).name}/${screen.name}`;
        return createScenario
          ? [{id, state, createScenario, loadsData: screen.loadsData}]
          : [];
      }),
    );
  });
}

import {assistant} from './assistant';
import {auth} from './auth';
import {billing} from './billing';
import {common} from './common';
import {content} from './content';
import {cycleSettings} from './cycleSettings';
import {documents} from './documents';
import {home} from './home';
import {knowledge} from './knowledge';
import {leaderboard} from './leaderboard';
import {notifications} from './notifications';
import {overview} from './overview';
import {profile} from './profile';
import {quiz} from './quiz';
import {settings} from './settings';
import {teams} from './teams';
import {transfer} from './transfer';

export const en = {
  assistant,
  auth,
  billing,
  common,
  content,
  cycleSettings,
  documents,
  home,
  knowledge,
  leaderboard,
  notifications,
  overview,
  profile,
  quiz,
  settings,
  teams,
  transfer,
};

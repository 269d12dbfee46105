export {CycleStandingsScreen} from './CycleStandingsScreen';

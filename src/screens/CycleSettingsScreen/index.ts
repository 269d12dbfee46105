export {CycleSettingsScreen} from './CycleSettingsScreen';

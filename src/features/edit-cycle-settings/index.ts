export {AutoPilotForm} from './ui/AutoPilotForm';
export {CycleRulesForm} from './ui/CycleRulesForm';

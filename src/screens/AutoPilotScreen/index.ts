export {AutoPilotScreen} from './AutoPilotScreen';

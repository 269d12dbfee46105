export {StarterPackScreen} from './StarterPackScreen';

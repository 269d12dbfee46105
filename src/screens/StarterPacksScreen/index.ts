export {StarterPacksScreen} from './StarterPacksScreen';

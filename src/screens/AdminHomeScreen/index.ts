export {AdminHomeScreen} from './AdminHomeScreen';

export {StaffHomeScreen} from './StaffHomeScreen';

export {ResetPasswordScreen} from './ResetPasswordScreen';

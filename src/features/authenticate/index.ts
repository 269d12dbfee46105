export {EmailCodeFlow} from './ui/EmailCodeFlow';
export {CodeField, NewPasswordField} from './ui/fields';
export {PasswordOfferSheet} from './ui/PasswordOfferSheet';
export {RedeemCodeForm} from './ui/RedeemCodeForm';
export {ResetPasswordForm} from './ui/ResetPasswordForm';
export {SignInForm} from './ui/SignInForm';
export {SignUpForm} from './ui/SignUpForm';

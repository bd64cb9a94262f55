export { ChangePasswordScreen } from './screens/ChangePasswordScreen';
export { ForgotPasswordScreen } from './screens/ForgotPasswordScreen';
export { ResetPasswordScreen } from './screens/ResetPasswordScreen';
export { SignInScreen } from './screens/SignInScreen';
export { SignUpScreen } from './screens/SignUpScreen';
export { WelcomeScreen } from './screens/WelcomeScreen';

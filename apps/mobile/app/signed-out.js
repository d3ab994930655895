// The screens that come before signing in, by their names in screens.js.
export { default as SignIn } from '../components/auth/sign-in-screen';
export { default as Register } from '../components/auth/register-screen';
export { default as ResetPassword } from '../components/auth/reset-password-screen';

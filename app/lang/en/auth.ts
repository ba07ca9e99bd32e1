export const auth = {
  tagline: 'Your shops’ figures, wherever you are',
  email: 'E-mail',
  password: 'Password',
  signIn: 'Sign in',
  forgotPassword: 'Forgot password?',
  haveInvitation: 'I have an invitation',
  emailRequired: 'Enter your e-mail address',
  emailInvalid: 'This is not an e-mail address',
  passwordRequired: 'Enter your password',
};

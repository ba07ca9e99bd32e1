export const auth = {
  tagline: 'I numeri dei tuoi negozi, ovunque tu sia',
  email: 'E-mail',
  password: 'Password',
  signIn: 'Accedi',
  forgotPassword: 'Password dimenticata?',
  haveInvitation: 'Ho un invito',
  emailRequired: 'Inserisci il tuo indirizzo e-mail',
  emailInvalid: 'Questo non è un indirizzo e-mail',
  passwordRequired: 'Inserisci la tua password',
};

export const account = {
  signIn: {
    tagline: 'Practice and mock tests for the biologist post',
    name: 'Name',
    email: 'E-mail',
    password: 'Password',
    passwordHint: 'At least {{min}} characters.',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    signIn: 'Sign in',
    signUp: 'Create account',
    toSignUp: 'New here? Create an account',
    toSignIn: 'I already have an account',
    forgot: 'Forgot your password?',
    forgotBody: 'Write to our team. We will send a new password to the e-mail of your account.',
  },
  account: {
    language: 'Language',
    signOut: 'Sign out',
    unsentTitle: 'Sign out now?',
    unsent_one: '{{count}} answer or change has not been sent yet. Signing out now loses it.',
    unsent_other:
      '{{count}} answers or changes have not been sent yet. Signing out now loses them.',
    delete: 'Delete account',
    deleteTitle: 'Delete your account?',
    deleteBody:
      'Your filters, favorites, mistakes, attempts, requests and messages are removed for good.',
  },
};

export const auth = {
  fields: {
    displayName: 'Your name',
    displayNameHint: 'Your team sees it on the leaderboard.',
    email: 'E-mail',
    password: 'Password',
    newPassword: 'New password',
    passwordHint: 'At least {{minLength}} characters.',
    code: '6-digit code',
    codeFormat: 'Enter the 6 digits from the e-mail.',
  },
  signIn: {
    tagline: 'Know your restaurant,\none minute at a time.',
    submit: 'Sign in',
    forgotPassword: 'Forgot password?',
    requestLink: 'E-mail me a sign-in link',
    sessionEnded: 'You were signed out. Sign in again to continue.',
    newHere: 'New here?',
    createAccount: 'Create an account',
  },
  signUp: {
    title: 'Create your account',
    message: "Next, you'll start a team or join one.",
    submit: 'Create account',
  },
  sign_in: {
    title: 'Sign in by e-mail',
    message: "We'll send you a link and a code. No password needed.",
    send: 'Send link',
    sent: 'If {{email}} has an account, we sent it a link and a code. They work for 10 minutes.',
  },
  reset_password: {
    title: 'Reset your password',
    message: "We'll send you a code to choose a new one.",
    send: 'Send code',
    sent: 'If {{email}} has an account, we sent it a code. A new password signs you out on other phones.',
  },
  code: {
    title: 'Check your e-mail',
    resend: 'Send it again',
    resent: 'Sent. Use the newest e-mail.',
    changeEmail: 'Use a different e-mail',
  },
  password: {
    save: 'Save password',
    saved: 'Password saved.',
    offerTitle: 'Choose a new password',
    offerMessage:
      "Your e-mail wasn't confirmed until now. To keep your account safe, we removed its old password and signed out other phones.",
    skip: 'Not now',
  },
  switchAccount: {
    title: 'Switch accounts?',
    message: "This link signs in as {{email}}. You'll be signed out first.",
    confirm: 'Switch',
  },
  pendingInvite:
    "You're invited to a team. Sign in or create an account to join.",
  crash: {
    title: 'Something went wrong',
    message: 'Truebite ran into a problem. Your saved answers are safe.',
    restart: 'Start again',
  },
  errors: {
    invalid_email: 'Enter an e-mail like name@example.com.',
    email_taken: 'This e-mail already has an account. Sign in instead.',
    invalid_credentials: "That e-mail and password don't match.",
    wrong_password: "That isn't your current password.",
    invalid_code:
      'That code is wrong or has expired. Check it, or ask for a new one.',
  },
};

export const accountErrors = {
  wrong_credentials: [401, 'The e-mail address or password is wrong.'],
} as const

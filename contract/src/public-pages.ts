/** Pages that the server writes itself, for people who may have no account. */
export const publicPages = {
  privacy: '/privacy',
  terms: '/terms',
  deleteAccount: '/delete-account',
} as const;

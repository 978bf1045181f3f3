export const pages = {
  appName: 'School Family',
  contact: 'Contact the operator',
  noContact: 'Ask the school or kindergarten that invited you.',
  start: 'Continue with my phone number',
};

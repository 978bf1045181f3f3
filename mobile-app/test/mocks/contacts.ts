jest.mock('expo-contacts', () => ({
  ContactField: { FULL_NAME: 'fullName', PHONES: 'phones' },
  Contact: { getAllDetails: jest.fn(async () => []), presentAccessPicker: jest.fn(async () => []) },
  getPermissionsAsync: jest.fn(async () => ({ granted: true, accessPrivileges: 'all' })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true, accessPrivileges: 'all' })),
}));

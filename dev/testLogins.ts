/** The accounts of the sample restaurant that the development server creates. */
export const TEST_LOGINS = {
  admin: 'maya@harborgrill.example',
  staff: 'ana@harborgrill.example',
};

export const TEST_PASSWORD = 'truebite-dev';

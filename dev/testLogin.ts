/** The account that server/dev/prepare_database.py creates. */
export const TEST_LOGIN = {
  email: 'owner@example.com',
  password: 'salejot-dev',
};

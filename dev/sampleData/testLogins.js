const TEST_PASSWORD = 'threefold-dev';

/** The first member has sample data in every feature; the others are her Circle. */
export const TEST_MEMBERS = ['Grace', 'Ruth', 'Daniel'].map((displayName) => ({
  email: `${displayName.toLowerCase()}@example.org`,
  password: TEST_PASSWORD,
  username: displayName.toLowerCase(),
  displayName,
  country: 'US',
}));

export const TEST_EDITOR = {
  email: 'editor@example.org',
  password: TEST_PASSWORD,
};

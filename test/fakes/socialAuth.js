export const CREDENTIAL = { idToken: 'id-token', nonce: 'nonce' };

export const createFakeSocialAuth = () => ({
  platform: 'ios',
  authorize: jest.fn(async () => CREDENTIAL),
});

import { callApi, createAccount } from './api';

const DEFAULT_PROFILE = {
  kind: 'surveyor',
  firm: 'Harbour Surveys',
  // Far from the sample professionals, so that their searches are unaffected.
  area: 'Lerwick',
  bio: 'Home Reports and building surveys across Shetland.',
  feeNote: 'From £450',
  regulatorNumber: '1234567',
};

/** Returns `{token, user}` for a new professional with a saved profile. */
export async function createProfessional({ displayName = 'Ingrid Leask', ...profile } = {}) {
  const session = await createAccount({ role: 'professional', region: 'scotland', displayName });
  const body = { ...DEFAULT_PROFILE, ...profile };
  await callApi('PUT', '/me/professional-profile', { token: session.token, body });
  return session;
}

/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {'register' | 'reset'} CodePurpose */

/**
 * @param {Schemas['LoginRequest']} credentials
 * @returns {Promise<Schemas['Session']>}
 */
export async function createSession(client, credentials) {
  const { data } = await client.post('/auth/login', credentials);
  return data;
}

/** Takes `token` explicitly, because the phone's session ends before this request is sent. */
export async function revokeSession(client, token) {
  await client.post('/auth/logout', undefined, { headers: { Authorization: `Bearer ${token}` } });
}

/**
 * @param {CodePurpose} purpose
 * @param {Schemas['CodeRequest']} request
 */
export async function requestCode(client, purpose, request) {
  await client.post(`/auth/${purpose}`, request);
}

/**
 * @param {CodePurpose} purpose
 * @param {Schemas['CodeConfirmation']} confirmation
 * @returns {Promise<Schemas['Session']>}
 */
export async function confirmCode(client, purpose, confirmation) {
  const { data } = await client.post(`/auth/${purpose}/confirm`, confirmation);
  return data;
}

export async function deleteAccount(client, password) {
  await client.delete('/account', { data: { password } });
}

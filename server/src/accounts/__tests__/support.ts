import { randomUUID } from 'node:crypto';

export const PASSWORD = 'a good long password';

export const newEmail = () => `${randomUUID()}@example.com`;

export const signIn = (server, { email, password }, more = {}, headers = {}) =>
  server.anonymous.post('/auth/login', { email, password, ...more }, headers);

export async function invite(admin, email = newEmail(), role = 'staff') {
  const { body } = await admin.post('/invites', { name: 'Rita Souza', email, role });
  return { ...body, email };
}

export const accept = (server, { code }, password = PASSWORD) =>
  server.anonymous.post('/auth/accept-invite', { code, password });

export const membershipOf = async (server, { token }) =>
  (await server.as(token).get('/me')).body.membership;

/** An answer's status and error code, to compare in one go. */
export const outcome = ({ status, body }) => [status, body?.error?.code];

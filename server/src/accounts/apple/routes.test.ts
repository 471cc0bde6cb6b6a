import { randomUUID } from 'node:crypto';
import type { JWTPayload } from 'jose';
import { afterAll, expect, test } from 'vitest';
import { startAppleStandIn } from '../../../dev/apple/appleStandIn';
import { setUpTestServer } from '../../../test/setUpTestServer';

const apple = await startAppleStandIn();
afterAll(() => apple.close());
const server = await setUpTestServer({ config: { apple: apple.config } });

const PROFILE = { displayName: 'Maya', role: 'diy' };

async function createSignInBody(claims?: JWTPayload) {
  const { nonce } = (await server.api.post('/auth/apple/nonce')).body;
  return { nonce, ...(await apple.createCredential(nonce, claims)) };
}

function postSignIn(body: object) {
  return server.api.post('/auth/apple').send(body);
}

test('a first sign-in asks for the role', async () => {
  const response = await postSignIn(await createSignInBody());

  expect(response).toMatchObject({ status: 422, body: { code: 'role_required' } });
});

test('the same credential succeeds once the role is given', async () => {
  const body = await createSignInBody();
  await postSignIn(body);

  const response = await postSignIn({ ...body, ...PROFILE });

  expect(response.body.user).toMatchObject(PROFILE);
});

test('a later sign-in finds the account by subject, whatever its address', async () => {
  const claims = { sub: randomUUID() };
  const firstResponse = await postSignIn({ ...(await createSignInBody(claims)), ...PROFILE });

  const secondResponse = await postSignIn(await createSignInBody(claims));

  expect(secondResponse.body.user.id).toBe(firstResponse.body.user.id);
});

test('a nonce is accepted once', async () => {
  const body = await createSignInBody();
  await postSignIn({ ...body, ...PROFILE }).expect(200);
  const secondCredential = await apple.createCredential(body.nonce);

  const response = await postSignIn({ ...body, ...secondCredential, ...PROFILE });

  expect(response.status).toBe(401);
});

test.each([
  ['another audience', { aud: 'com.example.other' }],
  ['another issuer', { iss: 'https://example.com' }],
  ['a past expiry', { exp: 1 }],
  ['another nonce', { nonce: 'other' }],
])('a token with %s is refused', async (_name, claims) => {
  const response = await postSignIn({ ...(await createSignInBody(claims)), ...PROFILE });

  expect(response.status).toBe(401);
});

test('a token signed with another key is refused', async () => {
  const otherIssuer = await startAppleStandIn();
  otherIssuer.close();
  const body = await createSignInBody();
  const { identityToken } = await otherIssuer.createCredential(body.nonce);

  const response = await postSignIn({ ...body, identityToken, ...PROFILE });

  expect(response.status).toBe(401);
});

test('an unverified address is not stored', async () => {
  const body = await createSignInBody({ email_verified: 'false' });

  const response = await postSignIn({ ...body, ...PROFILE });

  expect(response.body.user.email).toBeNull();
});

test('a password account is not entered by its address', async () => {
  const { email } = await server.signUp();

  const response = await postSignIn({ ...(await createSignInBody({ email })), ...PROFILE });

  expect(response).toMatchObject({ status: 409, body: { code: 'email_taken' } });
});

test("deleting the account revokes Apple's grant", async () => {
  apple.activeRefreshTokens.clear();
  const { token } = (await postSignIn({ ...(await createSignInBody()), ...PROFILE })).body;
  expect(apple.activeRefreshTokens.size).toBe(1);

  await server.api.delete('/account').auth(token, { type: 'bearer' });

  await expect.poll(() => apple.activeRefreshTokens.size, { timeout: 10_000 }).toBe(0);
});

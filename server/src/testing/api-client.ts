import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import type { TokenPairDto } from '../auth/dto/auth.dto';

export type ApiClient = ReturnType<typeof supertest.agent>;

export interface TestUser extends TokenPairDto {
  id: string;
  email: string;
  password: string;
  /** `api` sends `accessToken` as the bearer token. */
  api: ApiClient;
}

export function createApiClient(url: string, accessToken?: string): ApiClient {
  const client = supertest.agent(url);
  return accessToken ? client.auth(accessToken, { type: 'bearer' }) : client;
}

export async function signUpUser(url: string): Promise<TestUser> {
  const credentials = {
    email: `${randomUUID()}@example.com`,
    password: randomUUID(),
  };
  const response = await createApiClient(url)
    .post('/auth/signup')
    .send(credentials)
    .expect(201);
  const tokens = response.body as TokenPairDto;
  const [, claimsPart = ''] = tokens.accessToken.split('.');
  const claimsJson = Buffer.from(claimsPart, 'base64url').toString();
  return {
    id: (JSON.parse(claimsJson) as { sub: string }).sub,
    ...credentials,
    ...tokens,
    api: createApiClient(url, tokens.accessToken),
  };
}

import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import type { Analysis, Photo, Role, User } from '../../src/types/api.generated';
import type { QueuedCollection, RecordFields, RecordMap } from '../../src/types/records';
import { API_URL } from './addresses';

interface AccountOptions {
  role?: Role;
  displayName?: string;
}

export const TEST_PASSWORD = 'correct horse battery';

export function createEmailAddress(name = 'user'): string {
  return `${name}.${randomUUID().slice(0, 8)}@example.com`;
}

async function sendRequest<Result>(method: string, route: string, body?: object, token?: string) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(API_URL + route, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(isJson && { 'Content-Type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${route} returned ${response.status}: ${text}`);
  return (text ? JSON.parse(text) : undefined) as Result;
}

/** An account on the real server. Each method rejects unless the status is 2xx. */
export class TestAccount {
  constructor(
    readonly token: string,
    readonly user: User,
  ) {}

  static async create({ role = 'artist', displayName = 'Maya Reid' }: AccountOptions = {}) {
    const { token, user } = await sendRequest<{ token: string; user: User }>(
      'POST',
      '/auth/signup',
      { email: createEmailAddress(role), password: TEST_PASSWORD, displayName, role },
    );
    return new TestAccount(token, user);
  }

  request<Result>(method: string, route: string, body?: object): Promise<Result> {
    return sendRequest<Result>(method, route, body, this.token);
  }

  /** Sends a PUT with the current time as updatedAt. */
  put<Result>(route: string, fields: object): Promise<Result> {
    return this.request('PUT', route, { updatedAt: new Date().toISOString(), ...fields });
  }

  addRecord<Collection extends QueuedCollection>(
    collection: Collection,
    fields: RecordFields<Collection>,
  ): Promise<RecordMap[Collection]> {
    return this.put(`/${collection}/${randomUUID()}`, fields);
  }

  uploadMedia(jpeg: Buffer): Promise<Pick<Photo, 'mediaId' | 'width' | 'height'>> {
    const formData = new FormData();
    formData.append('file', new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' }), 'photo.jpg');
    return this.request('POST', '/media', formData);
  }

  async addPhoto(jpeg: Buffer, clientId: string | null = null): Promise<Photo> {
    return this.addRecord('photos', { ...(await this.uploadMedia(jpeg)), clientId });
  }

  /** Resolves when the analysis is done or failed. */
  async analyzePhoto(photoId: string): Promise<Analysis> {
    const { id } = await this.request<Analysis>('POST', '/analyses', { photoId });
    const getAnalysis = () => this.request<Analysis>('GET', `/analyses/${id}`);
    await expect.poll(async () => (await getAnalysis()).status).not.toBe('pending');
    return getAnalysis();
  }
}

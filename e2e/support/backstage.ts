import { randomUUID } from 'node:crypto';
import {
  STAND_IN_CODE,
  type Case,
  type Me,
  type NewCase,
  type Onboarding,
  type TokenPair,
} from '@couple-verdict/contract';
import axios, { type AxiosInstance } from 'axios';

export const SAMPLE_CASE = {
  title: 'Late to our anniversary',
  story:
    'We had booked our anniversary dinner for seven. My partner came fifty minutes late and sent no message. I said "I feel like I never come first" and left the restaurant. Afterwards I refused six calls.',
};

export interface TestUser {
  me: Me;
  tokens: TokenPair;
  /** The API, as this user. */
  api: AxiosInstance;
}

export function newAddress(): string {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

/** What the app keeps under the key `session` while this user is signed in. */
export function storedSession({ me, tokens: { userId, ...tokens } }: TestUser): string {
  const account = { userId, kind: me.isGuest ? 'guest' : 'registered' };
  return JSON.stringify({ state: { account, tokens }, version: 0 });
}

/** Sets a scene through the stand-in's API, so that a test drives only the screens it is about. */
export class Backstage {
  readonly url: string;

  constructor(url: string) {
    this.url = url;
  }

  async guest(profile: Partial<Onboarding> = {}): Promise<TestUser> {
    const answers = { gender: 'female', ageBand: '20s', acceptedNotice: true, ...profile };
    return this.userWith((await this.api().post<TokenPair>('/auth/guest', answers)).data);
  }

  async member(profile: Partial<Onboarding> = {}, email = newAddress()): Promise<TestUser> {
    const { api } = await this.guest(profile);
    const verified = await api.post<TokenPair>('/auth/email/verify', {
      email,
      code: STAND_IN_CODE,
    });
    return this.userWith(verified.data);
  }

  async judgedCase({ api }: TestUser, fields: Partial<NewCase> = {}): Promise<Case> {
    const { data: filed } = await api.post<Case>('/cases', { ...SAMPLE_CASE, ...fields });
    for (;;) {
      const { status, data } = await api.post<Case>(`/cases/${filed.id}/judge`);
      if (status !== 202) return data;
    }
  }

  async steerModel(controls: {
    malformed?: number;
    hold?: string | null;
    available?: boolean;
  }): Promise<void> {
    await this.api().post('/stand-in/model', controls);
  }

  api(tokens?: TokenPair): AxiosInstance {
    const bearer = tokens && { Authorization: `Bearer ${tokens.accessToken}` };
    // A kept connection can be closed by the server just as a slow test reuses it.
    return axios.create({
      baseURL: this.url,
      proxy: false,
      headers: { Connection: 'close', ...bearer },
    });
  }

  private async userWith(tokens: TokenPair): Promise<TestUser> {
    const api = this.api(tokens);
    return { tokens, api, me: (await api.get<Me>('/me')).data };
  }
}

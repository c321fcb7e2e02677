import { createStore } from 'zustand';

import { createApiClient, readBody, type Schemas } from '@/api/client';
import type { AccessFailure } from '@/api/errors';
import type { Services } from '@/services/Services';
import type { WriteDefinition } from '@/sync/definitions';
import { type Credentials, SyncClient } from '@/sync/SyncClient';

import { removeAppLockSetting } from './appLockSetting';

export const CREDENTIALS_KEY = 'credentials.v1';

export type AuthState =
  | { status: 'loading' }
  | { status: 'signedOut'; accessFailure?: AccessFailure }
  /** `isRestored` is false when the user has just typed the password. */
  | { status: 'signedIn'; client: SyncClient; isRestored: boolean };

/** Signs in and out, and owns the signed-in account's `SyncClient`. */
export class Authenticator {
  readonly state = createStore<AuthState>(() => ({ status: 'loading' }));

  constructor(
    private readonly services: Services,
    private readonly writeDefinitions: WriteDefinition[],
  ) {}

  /** Resumes the stored sign-in without waiting for the server. */
  async restoreSignIn(): Promise<void> {
    const credentialsJson = await this.services.secureStorage.getItem(CREDENTIALS_KEY);
    if (credentialsJson === null) {
      this.setState({ status: 'signedOut' });
      return;
    }
    const client = await this.openClient(JSON.parse(credentialsJson) as Credentials);
    client.startSyncing();
    this.setState({ status: 'signedIn', client, isRestored: true });
  }

  async signIn(body: Schemas['CredentialsRequest']): Promise<void> {
    const { token, account } = await readBody(
      createApiClient(this.services.network).POST('/auth/sign-in', { body }),
    );
    const credentials = { accountId: account.id, token };
    const client = await this.openClient(credentials);
    await this.services.secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
    client.startSyncing();
    client.setAccount(account);
    this.setState({ status: 'signedIn', client, isRestored: false });
  }

  /** Erases everything that the account has on the device. */
  async signOut(): Promise<void> {
    const client = await this.closeClient();
    if (client) {
      await client.store.eraseAll();
      await removeAppLockSetting(this.services.secureStorage, client.credentials.accountId);
      this.setState({ status: 'signedOut' });
    }
  }

  /** Erases the token and the cache, and keeps unsent work for the account's next sign-in. */
  async requirePassword(accessFailure?: AccessFailure): Promise<void> {
    const client = await this.closeClient();
    if (client) {
      await client.store.clearArea('cache');
      this.setState({ status: 'signedOut', accessFailure });
    }
  }

  stopSyncing(): void {
    this.getClient()?.stopSyncing();
  }

  private getClient(): SyncClient | undefined {
    const state = this.state.getState();
    return state.status === 'signedIn' ? state.client : undefined;
  }

  private openClient(credentials: Credentials): Promise<SyncClient> {
    return SyncClient.open({
      services: this.services,
      credentials,
      writeDefinitions: this.writeDefinitions,
      onAccessFailure: (failure) => void this.requirePassword(failure),
    });
  }

  private async closeClient(): Promise<SyncClient | undefined> {
    const client = this.getClient();
    if (client) {
      client.stopSyncing();
      this.setState({ status: 'loading' });
      // Offline, the token stays valid until it expires, but no copy of it remains.
      client.api.POST('/auth/sign-out').catch(() => undefined);
      this.services.sharing.deleteTemporaryFiles();
      await this.services.secureStorage.removeItem(CREDENTIALS_KEY);
    }
    return client;
  }

  private setState(state: AuthState): void {
    this.state.setState(state, true);
  }
}

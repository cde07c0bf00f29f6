import type { AxiosInstance } from 'axios';
import type { Session, User, UserUpdate } from '../../../core/api/api.types';

export interface AccountRepository {
  requestCode(phoneNumber: string): Promise<void>;
  verifyCode(phoneNumber: string, code: string): Promise<Session>;
  revokeToken(): Promise<void>;
  getUser(): Promise<User>;
  updateUser(update: UserUpdate): Promise<User>;
  deleteUser(): Promise<void>;
}

export function createAccountRepository(
  httpClient: AxiosInstance,
): AccountRepository {
  return {
    async requestCode(phoneNumber) {
      await httpClient.post('/auth/code', { phoneNumber });
    },
    async verifyCode(phoneNumber, code) {
      const { data } = await httpClient.post<Session>('/auth/verify', {
        phoneNumber,
        code,
      });
      return data;
    },
    async revokeToken() {
      await httpClient.post('/auth/logout', {});
    },
    async getUser() {
      const { data } = await httpClient.get<User>('/me');
      return data;
    },
    async updateUser(update) {
      const { data } = await httpClient.patch<User>('/me', update);
      return data;
    },
    async deleteUser() {
      await httpClient.delete('/me');
    },
  };
}

import type { AxiosInstance } from 'axios';
import type {
  ReplyBody,
  TrustedPerson,
  TrustedPersonInput,
} from '../../../core/api/api.types';

export interface TrustedPersonRepository {
  listPeople(): Promise<TrustedPerson[]>;
  addPerson(input: TrustedPersonInput): Promise<TrustedPerson>;
  updatePerson(id: string, input: TrustedPersonInput): Promise<TrustedPerson>;
  deletePerson(id: string): Promise<void>;
}

/** `onChange` receives an edited person's number, or null for a deleted person. */
export function createTrustedPersonRepository(
  httpClient: AxiosInstance,
  onChange: (trustedPersonId: string, phoneE164: string | null) => void,
): TrustedPersonRepository {
  return {
    async listPeople() {
      const { data } =
        await httpClient.get<ReplyBody<'listTrustedPeople'>>('/trusted-people');
      return data.trustedPeople;
    },
    async addPerson(input) {
      const { data } = await httpClient.post<TrustedPerson>(
        '/trusted-people',
        input,
      );
      return data;
    },
    async updatePerson(id, input) {
      const { data } = await httpClient.put<TrustedPerson>(
        `/trusted-people/${id}`,
        input,
      );
      onChange(id, data.phoneE164);
      return data;
    },
    async deletePerson(id) {
      await httpClient.delete(`/trusted-people/${id}`);
      onChange(id, null);
    },
  };
}

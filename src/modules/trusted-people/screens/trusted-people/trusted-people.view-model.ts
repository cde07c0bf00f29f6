import { useNavigation } from '@react-navigation/native';
import type { TrustedPerson } from '../../../../core/api/api.types';
import { MAX_TRUSTED_PEOPLE } from '../../../../core/domain';
import { useTrustedPeople } from '../../hooks/use-trusted-people.hook';

export interface TrustedPeopleViewModel {
  /** Undefined until the first load succeeds. */
  trustedPeople: TrustedPerson[] | undefined;
  optedOutNames: string[];
  isFull: boolean;
  error: Error | null;
  reloadPeople(): void;
  addPerson(): void;
  editPerson(trustedPerson: TrustedPerson): void;
}

export function useTrustedPeopleViewModel(): TrustedPeopleViewModel {
  const navigation = useNavigation();
  const { data: trustedPeople, error, refetch } = useTrustedPeople();
  return {
    trustedPeople,
    optedOutNames:
      trustedPeople
        ?.filter(({ optedOut }) => optedOut)
        .map(({ name }) => name) ?? [],
    isFull: trustedPeople?.length === MAX_TRUSTED_PEOPLE,
    error,
    reloadPeople: refetch,
    addPerson: () => navigation.navigate('TrustedPersonForm'),
    editPerson: trustedPerson =>
      navigation.navigate('TrustedPersonForm', { trustedPerson }),
  };
}

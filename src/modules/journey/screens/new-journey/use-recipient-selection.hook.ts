import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { TrustedPerson } from '../../../../core/api/api.types';
import { useAdapters } from '../../../../shared/context/adapters.context';
import { useTrustedPeople } from '../../../trusted-people/hooks/use-trusted-people.hook';

export interface RecipientSelection {
  peopleQuery: UseQueryResult<TrustedPerson[]>;
  /** The list has loaded, and it is empty or everyone has opted out. */
  hasNoActivePeople: boolean;
  selectedIds: string[];
  togglePerson(id: string): void;
}

/** Every active person is selected until deselected, also one who is added later. */
export function useRecipientSelection(): RecipientSelection {
  const { haptics } = useAdapters();
  const peopleQuery = useTrustedPeople();
  const [deselectedIds, setDeselectedIds] = useState<string[]>([]);
  const activeIds = peopleQuery.data
    ?.filter(person => !person.optedOut)
    .map(person => person.id);

  return {
    peopleQuery,
    hasNoActivePeople: activeIds?.length === 0,
    selectedIds: activeIds?.filter(id => !deselectedIds.includes(id)) ?? [],
    togglePerson(id) {
      haptics.playFeedback('selection');
      setDeselectedIds(ids =>
        ids.includes(id) ? ids.filter(otherId => otherId !== id) : [...ids, id],
      );
    },
  };
}

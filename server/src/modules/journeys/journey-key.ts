/** Identifies a journey together with its owner: another user's journey is not found. */
export interface JourneyKey {
  id: string;
  userId: string;
}

export function getJourneyKey(request: {
  params: { id: string };
  userId: string;
}): JourneyKey {
  return { id: request.params.id, userId: request.userId };
}

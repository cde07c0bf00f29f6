/** What follows when the open journey is cancelled. */
export function describeCancellation(hasAlert: boolean): string {
  return hasAlert
    ? "Location sharing stops while your alert is still on, and we'll ask your people to call you. If you're fine, go back to the journey and choose “I'm\u00A0safe”."
    : "Location sharing stops, and we'll tell your people that the journey ended.";
}

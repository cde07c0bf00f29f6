const ARRIVED = '{name} arrived safely at {destination} at {time}.';
const PHONE_ARRIVED = "{name}'s phone reached {destination} at {time}.";
const SELFIE = 'They sent you a photo: {selfieUrl} (kept for 24 hours).';
const THANKS = 'Thank you for looking out for them.';
const SHARING_STOPPED = 'Their location is no longer shared.';
const CALL_NOW =
  "Call them now on {phoneNumber}. If they don't answer, call your local emergency number.";

/**
 * The text of every journey message, by WhatsApp template name. Fixed text
 * must stay within GSM-7, and a wording must not end with a placeholder.
 */
export const MESSAGE_WORDINGS = {
  waylight_start: [
    '{name} set off for {destination} at {time}, travelling {mode}, and is sharing the journey with you.',
    'Follow along: {mapUrl}',
    'Waylight will tell you when they get there, or if something seems wrong. Reply STOP to stop these messages.',
  ].join('\n'),
  waylight_alert: [
    '{name} may need help. Alert at {time}: {cause}.',
    CALL_NOW,
    'Last known location: {position}',
    'Map: {mapUrl}',
    'Phone battery: {batteryLevel}',
    'Waylight has not contacted emergency services.',
  ].join('\n'),
  waylight_resolved: `{name} says they are safe, and called off the alert at {time}. ${THANKS}`,
  waylight_arrived: `${ARRIVED} ${SHARING_STOPPED} ${THANKS}`,
  waylight_arrived_selfie: `${ARRIVED} ${SELFIE} ${SHARING_STOPPED}`,
  waylight_arrived_automatic: `${PHONE_ARRIVED} ${SHARING_STOPPED} ${THANKS}`,
  waylight_arrived_automatic_selfie: `${PHONE_ARRIVED} ${SELFIE} ${SHARING_STOPPED}`,
  waylight_ended: `{name}'s journey ended at {time}. ${SHARING_STOPPED}`,
  waylight_ended_after_alert: `{name}'s journey ended at {time} while their alert was still open, so they may still need help. ${CALL_NOW}`,
};

export type TemplateName = keyof typeof MESSAGE_WORDINGS;

export const PLACEHOLDER_PATTERN = /\{(\w+)\}/g;

/** The answers to inbound messages, by the keyword that was received. */
export const REPLY_TEXTS = {
  stop: 'Waylight will send you no more messages, including alerts, from anyone. Reply START to get them again.',
  start:
    'Waylight will send you journey messages and alerts again. Reply STOP to stop them.',
  help: 'Waylight lets people who trust you share their journeys with you. It is not an emergency service. Reply STOP to stop messages, or START to get them again.',
  other:
    "Waylight: the traveller can't read replies to this number, so call or message them directly. In an emergency, call your local emergency number.",
};

export function renderSignInCode(code: string): string {
  return `${code} is your Waylight sign-in code. Don't share it with anyone.`;
}

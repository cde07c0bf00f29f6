export const EMERGENCY_DISCLAIMER =
  'Waylight is not an emergency service. In an emergency, call your local emergency number.';

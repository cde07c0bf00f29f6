const SENSITIVE_PATTERNS: [RegExp, string][] = [
  [/\b(?:https?|wss?|postgres(?:ql)?|sms|smsto|tel|geo):\S+/g, '[url]'],
  [/[\w-]{32,}/g, '[token]'],
  [/-?\d{1,3}[.,]\d{3,}/g, '[coordinate]'],
  [/\+?\d(?:[ ().-]{0,2}\d){5,}/g, '[number]'],
];

/**
 * Replaces URLs, tokens, coordinates, phone numbers and sign-in codes in an
 * error message before it reaches a log or a crash report.
 */
export function redactSensitiveText(text: string): string {
  return SENSITIVE_PATTERNS.reduce(
    (redactedText, [pattern, label]) => redactedText.replace(pattern, label),
    text,
  );
}

/** Opens other apps. No method reports whether the user completed the action. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  composeSms(phoneNumbers: string[], text: string): Promise<void>;
  dialNumber(phoneNumber: string): Promise<void>;
}

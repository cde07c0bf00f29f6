import type { ShareSheet } from '../../src/core/interfaces/share-sheet.interface';

export interface FakeShareSheet extends ShareSheet {
  sharedTexts: string[];
  composedMessages: { phoneNumbers: string[]; text: string }[];
  dialledNumbers: string[];
}

export function createFakeShareSheet(): FakeShareSheet {
  const shareSheet: FakeShareSheet = {
    sharedTexts: [],
    composedMessages: [],
    dialledNumbers: [],
    async shareText(text) {
      shareSheet.sharedTexts.push(text);
    },
    async composeSms(phoneNumbers, text) {
      shareSheet.composedMessages.push({ phoneNumbers, text });
    },
    async dialNumber(phoneNumber) {
      shareSheet.dialledNumbers.push(phoneNumber);
    },
  };
  return shareSheet;
}

import { Linking, Platform } from 'react-native';
import Share from 'react-native-share';
import type { ShareSheet } from '../interfaces/share-sheet.interface';

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
  async composeSms(phoneNumbers, text) {
    const recipients = phoneNumbers.join(',');
    const body = encodeURIComponent(text);
    // iOS does not implement the recipient list of RFC 5724.
    await Linking.openURL(
      Platform.OS === 'ios'
        ? `sms://open?addresses=${recipients}&body=${body}`
        : `sms:${recipients}?body=${body}`,
    );
  },
  async dialNumber(phoneNumber) {
    await Linking.openURL(`tel:${phoneNumber}`);
  },
};

import { useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { formatPhoneNumber } from '../../../core/domain';
import {
  AppText,
  Avatar,
  Button,
  Icon,
  ListCard,
  ListRow,
  Sheet,
} from '../../../shared/components';
import { useAdapters } from '../../../shared/context/adapters.context';
import { useAppSelector } from '../../../store/hooks';
import { selectActiveRecipients } from '../store/journey.selector';
import { reportLaunchFailure } from '../utils/launch-failure.util';
import { getSoleName } from '../utils/recipient.util';

/** Calls the only recipient, or asks which one to call. */
export function CallButton({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { shareSheet } = useAdapters();
  const recipients = useAppSelector(selectActiveRecipients);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [firstRecipient] = recipients;
  if (!firstRecipient) {
    return null;
  }
  const hasChoice = recipients.length > 1;

  function dialNumber(phoneE164: string): void {
    setIsSheetOpen(false);
    shareSheet.dialNumber(phoneE164).catch(reportLaunchFailure);
  }

  return (
    <>
      <Button
        label={`Call ${getSoleName(recipients) ?? 'them'}`}
        variant="secondary"
        icon="call"
        style={style}
        onPress={() =>
          hasChoice
            ? setIsSheetOpen(true)
            : dialNumber(firstRecipient.phoneE164)
        }
      />
      <Sheet
        label="Call someone"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <AppText role="heading" variant="title">
          Who do you want to call?
        </AppText>
        <ListCard>
          {recipients.map(({ id, name, phoneE164 }, index) => (
            <ListRow
              key={id}
              aria-label={`Call ${name}`}
              title={name}
              subtitle={formatPhoneNumber(phoneE164)}
              leading={<Avatar name={name} index={index} />}
              trailing={<Icon name="call" color="primaryText" />}
              onPress={() => dialNumber(phoneE164)}
            />
          ))}
        </ListCard>
      </Sheet>
    </>
  );
}

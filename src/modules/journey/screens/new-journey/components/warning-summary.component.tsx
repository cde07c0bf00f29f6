import { useState, type ReactElement } from 'react';
import {
  AppText,
  Banner,
  Button,
  ListCard,
  Sheet,
  type Warning,
  WarningRow,
} from '../../../../../shared/components';

const SHEET_TITLE = 'Before you go';

/** One banner for several warnings, so that the route stays in view. A sheet holds their details. */
export function WarningSummary({
  warnings,
}: {
  warnings: Warning[];
}): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Banner
        tone="warning"
        icon="warning"
        title={`${warnings.length} things to check before you go`}
        message={warnings.map(({ title }) => `${title}.`).join('\n')}
        action={{ label: 'Review', onPress: () => setIsSheetOpen(true) }}
      />
      <Sheet
        label={SHEET_TITLE}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <AppText role="heading" variant="title">
          {SHEET_TITLE}
        </AppText>
        <ListCard>
          {warnings.map(warning => (
            <WarningRow key={warning.title} {...warning} />
          ))}
        </ListCard>
        <Button
          label="Done"
          variant="secondary"
          onPress={() => setIsSheetOpen(false)}
        />
      </Sheet>
    </>
  );
}

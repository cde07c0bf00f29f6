import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, ConfirmationSheet } from '../../../../shared/components';
import { useAdapters } from '../../../../shared/context/adapters.context';
import type { JourneyDetails } from '../../store/journey-record.model';
import { describeCancellation } from '../../utils/cancellation.util';
import { useStyles } from './active-journey.style';
import { useActiveJourneyViewModel } from './active-journey.view-model';
import { AlertActions } from './components/alert-actions.component';
import { AlertHoldButton } from './components/alert-hold-button.component';
import { JourneyMap } from './components/journey-map.component';
import { JourneySheet } from './components/journey-sheet.component';
import { JourneyTopBar } from './components/journey-top-bar.component';
import { PositionPanel } from './components/position-panel.component';
import { TapGuard } from './components/tap-guard.component';

export function ActiveJourneyScreen({
  journey,
}: {
  journey: JourneyDetails;
}): ReactElement {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom;
  const { MapView } = useAdapters();
  const { alert, ...viewModel } = useActiveJourneyViewModel(journey);
  const [topBarHeight, setTopBarHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  const insets = { top: topBarHeight, bottom: sheetHeight };

  return (
    <View style={[styles.screen, { paddingBottom }]}>
      <View style={styles.mapArea}>
        {MapView ? (
          <JourneyMap
            MapView={MapView}
            insets={insets}
            isAlerting={alert !== null}
          />
        ) : (
          <PositionPanel insets={insets} />
        )}
        <JourneyTopBar onHeightChange={setTopBarHeight} />
        <JourneySheet
          journey={journey}
          alert={alert}
          onCollapsedHeightChange={setSheetHeight}
          onShareLink={viewModel.shareLink}
        />
      </View>
      {/* The actions are outside the sheet, so that no drag moves them or interrupts the hold. */}
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.actionScroll}
        contentContainerStyle={styles.actions}
      >
        {alert ? (
          <AlertActions
            phase={alert.phase}
            onResolve={viewModel.resolveAlert}
            onArrive={viewModel.confirmArrival}
            onAlert={viewModel.sendAlert}
          />
        ) : (
          <View style={styles.mainActions}>
            <TapGuard key={viewModel.journeyState}>
              <Button
                label="I've arrived"
                icon="checkmark-circle"
                onPress={viewModel.confirmArrival}
              />
            </TapGuard>
            <AlertHoldButton onAlert={viewModel.sendAlert} />
          </View>
        )}
        <Button
          label="Cancel journey"
          variant="plain"
          size="small"
          onPress={() => viewModel.setIsConfirmingCancellation(true)}
        />
      </ScrollView>
      <ConfirmationSheet
        isOpen={viewModel.isConfirmingCancellation}
        icon="eye-off"
        title="Cancel this journey?"
        message={describeCancellation(alert !== null)}
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep sharing"
        onConfirm={viewModel.cancelJourney}
        onCancel={() => viewModel.setIsConfirmingCancellation(false)}
      />
    </View>
  );
}

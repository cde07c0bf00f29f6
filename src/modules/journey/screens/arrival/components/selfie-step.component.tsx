import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { MINUTE_MS, SELFIE_WAIT_MS } from '../../../../../core/domain';
import type { Selfie } from '../../../../../core/interfaces/camera.interface';
import {
  AppText,
  Banner,
  Button,
  EmptyState,
} from '../../../../../shared/components';
import { SELFIE_RETENTION_TEXT } from '../../../../../shared/constants/retention.constant';
import { useAdapters } from '../../../../../shared/context/adapters.context';
import { useAppSelector } from '../../../../../store/hooks';
import { selectActiveRecipients } from '../../../store/journey.selector';
import { formatRecipientNames } from '../../../utils/recipient.util';
import { styles } from '../arrival.style';
import { useSelfie, type SelfieState } from '../use-selfie.hook';
import { SelfieFrame } from './selfie-frame.component';

const SKIP_LABEL = 'Skip and tell my people';

function Caption({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color="textMuted" align="center">
      {text}
    </AppText>
  );
}

function SelfieOffer({ state }: { state: SelfieState }): ReactElement {
  const names = formatRecipientNames(useAppSelector(selectActiveRecipients));
  return (
    <>
      <EmptyState
        illustration="people"
        title={`Let ${names} know`}
        message={`Or we'll tell them for you in ${SELFIE_WAIT_MS / MINUTE_MS}\u00A0minutes.`}
      />
      <View style={styles.actions}>
        <Button
          label="Tell my people"
          icon="paper-plane"
          onPress={state.skipSelfie}
        />
        {state.cameraStatus === 'closed' && (
          <Button
            label="Add a selfie"
            variant="secondary"
            icon="camera"
            onPress={state.openCamera}
          />
        )}
      </View>
    </>
  );
}

function SelfieCamera({ state }: { state: SelfieState }): ReactElement {
  const { camera } = useAdapters();
  return (
    <>
      <View style={styles.body}>
        <SelfieFrame label="Front camera">
          <camera.Preview {...state.previewProps} />
        </SelfieFrame>
        <Caption
          text={`Add a selfie so they can see you're there.\nIt is deleted after ${SELFIE_RETENTION_TEXT}.`}
        />
      </View>
      <View style={styles.actions}>
        <Button
          label="Take a selfie"
          icon="camera"
          isLoading={state.cameraStatus === 'starting' || state.isCapturing}
          onPress={state.captureSelfie}
        />
        <Button
          label={SKIP_LABEL}
          variant="secondary"
          onPress={state.skipSelfie}
        />
      </View>
    </>
  );
}

function SelfieReview({
  state,
  selfie,
}: {
  state: SelfieState;
  selfie: Selfie;
}): ReactElement {
  const { isUploading, uploadError } = state;
  const sendLabel = uploadError ? 'Try again' : 'Send selfie';
  return (
    <>
      <View style={styles.body}>
        <SelfieFrame label="Your selfie">
          <Image
            source={{ uri: selfie.uri }}
            alt="The selfie you took"
            style={StyleSheet.absoluteFill}
          />
        </SelfieFrame>
        {uploadError && (
          <Banner
            tone="warning"
            icon="warning"
            title="The selfie didn't send"
            message={`${uploadError} Your people will still hear that you arrived.`}
          />
        )}
      </View>
      <View style={styles.actions}>
        <Button
          label={isUploading ? 'Sending…' : sendLabel}
          icon="paper-plane"
          isLoading={isUploading}
          onPress={() => state.uploadSelfie(selfie)}
        />
        <Button
          label="Retake"
          variant="secondary"
          icon="camera-reverse"
          isDisabled={isUploading}
          onPress={state.openCamera}
        />
        <Button
          label={SKIP_LABEL}
          variant="plain"
          size="small"
          isDisabled={isUploading}
          onPress={state.skipSelfie}
        />
      </View>
    </>
  );
}

export function SelfieStep(): ReactElement {
  const state = useSelfie();
  if (state.selfie) {
    return <SelfieReview state={state} selfie={state.selfie} />;
  }
  const isCameraOpen =
    state.cameraStatus === 'starting' || state.cameraStatus === 'ready';
  return isCameraOpen ? (
    <SelfieCamera state={state} />
  ) : (
    <SelfieOffer state={state} />
  );
}

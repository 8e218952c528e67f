import { useMutation } from '@tanstack/react-query';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUpdatePreferences } from '../../../queries/usePreferences';
import type { ModelDownloadOutcome } from '../../../services/DraftEngine';
import { useServices } from '../../../services/useServices';
import { Notice, ProgressBar, spacing, StateView, Text, type ButtonProps } from '../../../ui';
import { AVAILABILITY_TEXTS, type UnavailableReason } from './availabilityTexts';

const DOWNLOAD_ERRORS: Partial<Record<ModelDownloadOutcome, string>> = {
  insufficient_storage: 'There isn’t enough storage. Free up some space and try again.',
  failed: 'Couldn’t download the model. Check your connection and try again.',
};

interface ModelStatusViewProps extends PropsWithChildren {
  reason: UnavailableReason;
  isChecking: boolean;
  onCheckAgain(): void;
}

/** Explains why the model is unavailable, and offers the step that can make it available. */
export function ModelStatusView(props: ModelStatusViewProps): ReactNode {
  const { onDeviceModel } = useServices();
  const consent = useUpdatePreferences();
  const [fraction, setFraction] = useState<number>();
  const download = useMutation({
    mutationFn: () => onDeviceModel.downloadModel(setFraction),
    onSettled: () => setFraction(undefined),
  });
  const reason = download.isPending ? 'downloading' : props.reason;
  const { title, message } = AVAILABILITY_TEXTS[reason];
  const outcome = download.isError ? 'failed' : download.data;
  const error = consent.isError
    ? 'Couldn’t save your choice. Try again.'
    : outcome && DOWNLOAD_ERRORS[outcome];

  const checkAgain: ButtonProps = {
    label: 'Check again',
    icon: 'refresh',
    variant: 'tonal',
    isBusy: props.isChecking,
    onPress: props.onCheckAgain,
  };
  const actions: Partial<Record<UnavailableReason, ButtonProps>> = {
    disabled: checkAgain,
    not_ready: checkAgain,
    consent_required: {
      label: 'Allow on-device AI',
      variant: 'tonal',
      isBusy: consent.isPending,
      onPress: () => consent.mutate({ hasAndroidModelConsent: true }),
    },
    downloadable: {
      label: 'Download model',
      icon: 'download',
      variant: 'tonal',
      onPress: download.mutate,
    },
  };

  return (
    <StateView kind="error" title={title} message={message} action={actions[reason]}>
      {reason === 'downloading' && <DownloadProgress fraction={fraction} />}
      {error !== undefined && <Notice tone="error" title={error} style={styles.notice} />}
      {props.children}
    </StateView>
  );
}

function DownloadProgress({ fraction }: { fraction?: number }): ReactNode {
  return (
    <View style={styles.progress}>
      <ProgressBar label="Model download" fraction={fraction} />
      {fraction !== undefined && (
        <Text variant="labelMedium">{`${Math.floor(fraction * 100)}%`}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignSelf: 'stretch' },
  progress: { width: '100%', maxWidth: 280, alignItems: 'center', gap: spacing.xs },
});

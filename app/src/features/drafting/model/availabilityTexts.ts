import type { ModelAvailability } from '../../../services/DraftEngine';

export type UnavailableReason = Exclude<ModelAvailability, 'available'>;

interface AvailabilityText {
  status: string;
  settingsHint?: string;
  title: string;
  /** The explanation and the next step. */
  message: string;
}

export const AVAILABILITY_TEXTS: Record<UnavailableReason, AvailabilityText> = {
  unsupported_device: {
    status: 'Not available',
    settingsHint: 'Build from text works on every device.',
    title: 'On-device AI isn’t available here',
    message:
      'This device can’t draft forms on its own. You can still paste one or build it yourself.',
  },
  unsupported_system: {
    status: 'Needs an update',
    title: 'On-device AI needs a newer system',
    message:
      'Look for a system update in the device’s Settings app. You can still build a form from text.',
  },
  disabled: {
    status: 'Off',
    settingsHint: 'Turn on Apple Intelligence in the Settings app.',
    title: 'Apple Intelligence is turned off',
    message:
      'Turn it on in the Settings app, under Apple Intelligence & Siri, then come back here.',
  },
  not_ready: {
    status: 'Not ready',
    title: 'On-device AI isn’t ready',
    message:
      'The system may still be preparing its model, or may not offer it in this language or region.',
  },
  consent_required: {
    status: 'Off',
    title: 'Allow on-device AI?',
    message:
      'It runs Gemini Nano through Google’s ML Kit, which sends device identifiers and usage statistics to Google. Your descriptions and responses are never sent.',
  },
  downloadable: {
    status: 'Not downloaded',
    settingsHint: 'Download it from New with AI.',
    title: 'Download the AI model',
    message: 'It’s a large, one-time download, so use Wi-Fi. After that, drafting works offline.',
  },
  downloading: {
    status: 'Downloading',
    title: 'Downloading the AI model',
    message: 'You can leave this screen. Drafting is ready when the download finishes.',
  },
};

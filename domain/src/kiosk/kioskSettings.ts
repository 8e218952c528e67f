import { z } from 'zod';
import { translationsSchema } from '../languages';
import { attachmentPathSchema } from '../questions';

export const KIOSK_THEME_NAMES = [
  'pine',
  'harbor',
  'marigold',
  'rose',
  'midnight',
  'contrast',
] as const;
export type KioskThemeName = (typeof KIOSK_THEME_NAMES)[number];

export const IDLE_RESET_SECONDS = { min: 30, max: 600 } as const;
export const THANK_YOU_SECONDS = { min: 3, max: 30 } as const;
export const MAX_BUSINESS_NAME_LENGTH = 60;
export const MAX_KIOSK_MESSAGE_LENGTH = 200;

/** Per-form settings that apply without Publish. The PIN is stored separately. */
export const kioskSettingsSchema = z.object({
  themeName: z.enum(KIOSK_THEME_NAMES),
  textSize: z.enum(['large', 'extra_large']),
  businessName: z.string(),
  logoPath: attachmentPathSchema.nullable(),
  /** Empty for no welcome message. */
  welcomeText: z.string(),
  /** Empty for the built-in message in the respondent's language. */
  thankYouText: z.string(),
  /** The text keys are `welcomeText` and `thankYouText`. */
  translations: translationsSchema,
  thankYouSeconds: z.int().min(THANK_YOU_SECONDS.min).max(THANK_YOU_SECONDS.max),
  idleResetSeconds: z.int().min(IDLE_RESET_SECONDS.min).max(IDLE_RESET_SECONDS.max),
  shouldKeepPartialAnswers: z.boolean(),
});
export type KioskSettings = z.infer<typeof kioskSettingsSchema>;

export const DEFAULT_KIOSK_SETTINGS: KioskSettings = {
  themeName: 'pine',
  textSize: 'large',
  businessName: '',
  logoPath: null,
  welcomeText: '',
  thankYouText: '',
  translations: {},
  thankYouSeconds: 5,
  idleResetSeconds: 90,
  shouldKeepPartialAnswers: true,
};

import type {
  AnswerValue,
  FormDefinition,
  FormResponse,
  FormStatus,
  FormVersion,
  KioskSettings,
  Question,
  Stroke,
  Timestamp,
} from '@form-kiosk/domain';
import { DEFAULT_KIOSK_SETTINGS } from '@form-kiosk/domain';
import { once, range } from 'es-toolkit';
import { archiveForm, saveDraft } from '../../src/database/forms';
import { publishForm } from '../../src/database/formVersions';
import { saveKioskSettings } from '../../src/database/kioskSettings';
import { saveResponses } from '../../src/database/saveResponse';
import { setKioskPin } from '../../src/features/kiosk/pin/setKioskPin';
import type { AppServices } from '../../src/services/AppServices';
import { writeAttachment } from '../../src/storage/attachments';
import { renderSignaturePng } from '../../src/storage/renderSignaturePng';

const DURATION_MILLISECONDS = 52_000;

const SIGNATURE_STROKES: Stroke[] = [
  range(90).map((step) => [
    0.14 + step / 125 + 0.04 * Math.cos(step / 2),
    0.48 - (0.07 + 0.2 * Math.abs(Math.cos(step / 16)) ** 3) * Math.sin(step / 2),
  ]),
  range(20).map((step) => [0.2 + step / 30, 0.84 - 0.05 * Math.sin(step / 8)]),
];

export interface ResponseSeed extends Partial<Omit<FormResponse, 'answers'>> {
  /** Answer values by question id. `true` for a signature or photo also creates its file. */
  values: Record<string, AnswerValue>;
}

export interface FormSeed {
  definition: FormDefinition;
  /** Defaults to `published`. */
  status?: FormStatus;
  settings?: Partial<KioskSettings>;
  /** The kiosk's exit PIN. */
  pin?: string;
  responses?: ResponseSeed[];
  /** The id of an existing form publishes its next version. */
  formId?: string;
  updatedAt?: Timestamp;
}

/** Stores a form and its responses through the app's own operations. */
export async function seedForm(
  services: AppServices,
  seed: FormSeed,
): Promise<{ formId: string; versionId: string }> {
  const { database, clock, generateId } = services;
  const {
    definition,
    status = 'published',
    settings,
    responses = [],
    formId = generateId(),
  } = seed;
  const draftUpdate = { formId, definition, now: seed.updatedAt ?? clock.getTime() };
  const versionId = generateId();

  if (status === 'draft') {
    await saveDraft(database, draftUpdate);
  } else {
    await seedResponses(
      services,
      await publishForm(database, { ...draftUpdate, versionId }),
      responses,
    );
  }
  if (status === 'archived') {
    await archiveForm(database, formId);
  }
  if (settings !== undefined) {
    await saveKioskSettings(database, formId, { ...DEFAULT_KIOSK_SETTINGS, ...settings });
  }
  if (seed.pin !== undefined) {
    await setKioskPin(services, formId, seed.pin);
  }
  return { formId, versionId };
}

async function seedResponses(
  services: AppServices,
  version: FormVersion,
  seeds: ResponseSeed[],
): Promise<void> {
  const responses = seeds.map((seed) => buildSeededResponse(services, version, seed));
  const getSignaturePng = once(() => renderSignaturePng(SIGNATURE_STROKES));
  const attachmentPaths = responses.flatMap(({ answers }) =>
    answers.flatMap((answer) => answer.attachmentPath ?? []),
  );
  await Promise.all(
    attachmentPaths.map((path) => writeAttachment(services.files, path, getSignaturePng())),
  );
  await saveResponses(services.database, responses);
}

function buildSeededResponse(
  { clock, generateId }: AppServices,
  version: FormVersion,
  seed: ResponseSeed,
): FormResponse {
  const { values, id = generateId(), submittedAt = clock.getTime(), ...overrides } = seed;
  const answers = version.definition.questions.flatMap((question) => {
    const value = values[question.id];
    const attachmentPath = hasAttachment(question) ? `attachments/${id}_${question.id}.png` : null;
    return value === undefined ? [] : [{ questionId: question.id, value, attachmentPath }];
  });
  return {
    id,
    formId: version.formId,
    versionId: version.id,
    status: 'complete',
    startedAt: submittedAt - DURATION_MILLISECONDS,
    submittedAt,
    utcOffsetMinutes: clock.getUtcOffsetMinutes(),
    language: version.definition.language,
    deviceName: version.deviceName,
    dropOffQuestionId: null,
    answers,
    ...overrides,
  };
}

function hasAttachment(question: Question): boolean {
  if (question.type === 'consent') {
    return question.requiresSignature === true;
  }
  return question.type === 'signature' || question.type === 'photo';
}

import { DEFAULT_KIOSK_SETTINGS } from '../src';
import { buildDefinition, TEST_TIME } from './builders';

export function buildFormVersion(overrides = {}) {
  return {
    id: 'version',
    formId: 'form',
    number: 1,
    publishedAt: TEST_TIME,
    deviceName: 'Front desk',
    definition: buildDefinition(),
    ...overrides,
  };
}

export function buildBackupForm(overrides = {}) {
  return {
    id: 'form',
    isArchived: false,
    createdAt: TEST_TIME,
    updatedAt: TEST_TIME,
    draft: buildDefinition(),
    versions: [buildFormVersion()],
    kioskSettings: DEFAULT_KIOSK_SETTINGS,
    responsePageCount: 0,
    ...overrides,
  };
}

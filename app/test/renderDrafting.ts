import { FakeDraftEngine } from '../dev/fakes/FakeDraftEngine';
import { FakeOnDeviceModel } from '../dev/fakes/FakeOnDeviceModel';
import { updatePreferences } from '../src/database/preferences';
import { createTestServices } from './createTestServices';
import { enterText, pressControl, renderApp } from './renderApp';

export const SIGN_IN_PROMPT = 'visitor sign-in with name, company, host and signature';

/** Renders the app and opens the AI Draft screen. */
export async function renderDrafting({
  availability = 'available',
  isCloudAiEnabled = false,
  overrides,
  ...renderOptions
} = {}) {
  const model = Object.assign(new FakeOnDeviceModel(), { availability });
  const cloudEngine = new FakeDraftEngine();
  const services = await createTestServices({
    onDeviceModel: model,
    cloudDraftEngine: cloudEngine,
    ...overrides,
  });
  await updatePreferences(services.database, { isCloudAiEnabled });
  const app = await renderApp({ services, ...renderOptions });
  await pressControl('Describe a form');
  return { ...app, model, cloudEngine };
}

export async function submitPrompt(prompt = SIGN_IN_PROMPT) {
  await enterText('Describe your form', prompt);
  await pressControl('Generate');
}

export function buildReply(...labels) {
  return { status: 'generated', text: JSON.stringify(labels.map((label) => ({ label }))) };
}

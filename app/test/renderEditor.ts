import { fireEvent, screen } from '@testing-library/react-native';
import { buildDefinition } from '../../domain/test/builders';
import { seedForm } from '../dev/sampleData/seedForm';
import { getForm } from '../src/database/forms';
import { createTestServices } from './createTestServices';
import { pressControl, renderApp } from './renderApp';
import { TABLET_SIZE } from './simulateDevice';

/** Opens a stored form in the editor. `saveAndLoadDraft` presses Save and reads the database. */
export async function renderEditor(fields = {}, { status = 'draft', ...renderOptions } = {}) {
  const services = await createTestServices();
  const { formId } = await seedForm(services, { definition: buildDefinition(fields), status });
  const app = await renderApp({ services, size: TABLET_SIZE, ...renderOptions });
  await pressControl(/^Visitor sign-in, /);
  await screen.findByText('Add question');

  const loadDraft = async () => (await getForm(services.database, formId)).draft;
  async function saveAndLoadDraft() {
    await pressControl('Save');
    await screen.findByText('Saved');
    return loadDraft();
  }
  return { ...app, formId, loadDraft, saveAndLoadDraft };
}

export async function openQuestion(number) {
  await pressControl(new RegExp(`^Question ${number}: `));
}

export function listQuestionLabels() {
  return screen
    .queryAllByLabelText(/^Question \d+: /)
    .map((row) => row.props.accessibilityLabel.replace(/^Question \d+: /, ''));
}

export async function selectOption(fieldLabel, optionLabel) {
  await pressControl(new RegExp(`^${fieldLabel}: `));
  await pressControl(optionLabel, 'menuitem');
}

export async function setSwitch(name, value) {
  await fireEvent(await screen.findByRole('switch', { name }), 'valueChange', value);
}

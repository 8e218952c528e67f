import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildDefinition } from '../../../../domain/test/builders';
import { seedForm } from '../../../dev/sampleData/seedForm';
import { createTestServices } from '../../../test/createTestServices';
import { enterText, pressControl, renderApp } from '../../../test/renderApp';
import { hasKioskPin } from '../../database/kioskPins';
import { getKioskSettings } from '../../database/kioskSettings';
import { ATTACHMENT_DIRECTORY, resolveDataPath } from '../../storage/attachments';
import { renderSignaturePng } from '../../storage/renderSignaturePng';

async function openSetup({ platform, ...seed } = {}) {
  const services = await createTestServices();
  const { formId } = await seedForm(services, { definition: buildDefinition(), ...seed });
  await renderApp({ services, platform });
  await pressControl(/^Visitor sign-in, /);
  await pressControl('Kiosk', 'tab');
  await screen.findByText('Look');

  const expectStoredSettings = (expected) =>
    waitFor(async () =>
      expect(await getKioskSettings(services.database, formId)).toMatchObject(expected),
    );
  return { services, formId, expectStoredSettings };
}

function setSwitch(name, value) {
  return fireEvent(screen.getByRole('switch', { name }), 'valueChange', value);
}

async function addLogo({ files, pickers }, base64) {
  const path = `${files.temporaryDirectory}/logo.png`;
  await files.writeFile(path, base64, 'base64');
  pickers.pickImage = async () => ({ path, name: 'logo.png' });
  await pressControl('Add logo');
}

test('each change is stored without a Save button', async () => {
  const { expectStoredSettings } = await openSetup();

  await pressControl('Midnight', 'radio');
  await pressControl('Extra large', 'radio');
  await enterText('Business name', 'Fernwick Labs');
  await enterText('Welcome message', 'Hello there');
  await enterText('Thank-you message', 'Take a seat');
  await pressControl('Increase: Show thank-you for');
  await enterText('Reset when idle, in seconds', '600');
  await setSwitch('Keep unfinished answers', false);

  await expectStoredSettings({
    themeName: 'midnight',
    textSize: 'extra_large',
    businessName: 'Fernwick Labs',
    welcomeText: 'Hello there',
    thankYouText: 'Take a seat',
    thankYouSeconds: 6,
    idleResetSeconds: 600,
    shouldKeepPartialAnswers: false,
  });
});

test.each(['29', '601'])('an idle timeout of %s is refused', async (text) => {
  const { expectStoredSettings } = await openSetup();

  await enterText('Reset when idle, in seconds', text);

  expect(screen.getByText('Enter 30 to 600 seconds.')).toBeOnTheScreen();
  await expectStoredSettings({ idleResetSeconds: 90 });
});

test('Try again stores a change whose save failed', async () => {
  const { services, expectStoredSettings } = await openSetup();
  services.connection.shouldFail = (statement) => statement.startsWith('insert');
  await enterText('Business name', 'Fernwick Labs');
  await screen.findByText('Couldn’t save these settings');

  services.connection.shouldFail = () => false;
  await pressControl('Try again');

  await expectStoredSettings({ businessName: 'Fernwick Labs' });
});

test('the live preview shows a message as it is typed', async () => {
  await openSetup();
  await pressControl('Thank you', 'tab');

  await enterText('Thank-you message', 'Take a seat');

  expect(screen.getByText('Take a seat', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a translation is stored with its source text', async () => {
  const { expectStoredSettings } = await openSetup({
    definition: buildDefinition({ translations: { es: {} } }),
    settings: { welcomeText: 'Hello' },
  });

  await enterText('Welcome message in Spanish', 'Hola');

  await expectStoredSettings({
    translations: { es: { welcomeText: { text: 'Hola', sourceText: 'Hello' } } },
  });
});

test('removing the logo deletes its file', async () => {
  const { services } = await openSetup();
  const listAttachments = () =>
    services.files.listDirectory(resolveDataPath(services.files, ATTACHMENT_DIRECTORY));
  await addLogo(services, renderSignaturePng([[[0.5, 0.5]]]));
  await screen.findByLabelText('Your logo');
  expect(await listAttachments()).toHaveLength(1);

  await pressControl('Remove logo');

  await waitFor(async () => expect(await listAttachments()).toEqual([]));
});

test('a logo file that is not an image is refused', async () => {
  const { services } = await openSetup();

  await addLogo(services, btoa('plain text'));

  expect(await screen.findByText(/^Couldn’t use that picture/)).toBeOnTheScreen();
});

test.each([
  ['246', '246', 'Enter 4 to 8 digits.'],
  ['2468', '2486', 'Enter the same PIN twice.'],
])('PIN %s with confirmation %s shows "%s"', async (pin, confirmation, expected) => {
  await openSetup();
  await setSwitch('Exit PIN', true);

  await enterText('PIN, 4 to 8 digits', pin);
  await enterText('Enter it again', confirmation);
  await pressControl('Save PIN');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('turning the PIN off deletes it after a confirmation', async () => {
  const { services, formId } = await openSetup({ pin: '2468' });

  await setSwitch('Exit PIN', false);
  await pressControl('Remove PIN');

  await waitFor(async () => expect(await hasKioskPin(services.database, formId)).toBe(false));
});

test.each([
  ['ios', /Guided Access/],
  ['android', /App pinning/],
])('on %s, the lock tip mentions %s', async (platform, expected) => {
  await openSetup({ platform });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('the lock tip shows a lock that starts while it is open', async () => {
  jest.useFakeTimers();
  const { services } = await openSetup();
  await screen.findByText('Lock is off');

  services.kioskDevice.state.lockState = 'locked';

  expect(await screen.findByText('Lock is on')).toBeOnTheScreen();
});

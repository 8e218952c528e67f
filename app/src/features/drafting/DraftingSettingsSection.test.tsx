import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../test/renderApp';
import { renderDrafting } from '../../../test/renderDrafting';

async function setSwitch(label, value) {
  await fireEvent(await screen.findByLabelText(label), 'valueChange', value);
}

test('allowing cloud AI offers it on the AI Draft screen', async () => {
  await renderDrafting({ availability: 'unsupported_device' });
  await pressControl('Open Settings');

  await setSwitch('Allow cloud AI', true);
  await pressControl('Back');

  expect(await screen.findByText('Use cloud AI')).toBeOnTheScreen();
});

test('iOS has no consent switch', async () => {
  await renderApp();
  await pressControl('Settings');

  await screen.findByText('Ready');

  expect(screen.queryByText('Allow on-device AI')).toBeNull();
});

test('withdrawing consent on Android turns the model off', async () => {
  await renderApp({ platform: 'android' });
  await pressControl('Settings');
  await setSwitch('Allow on-device AI', true);
  await screen.findByText('Ready');

  await setSwitch('Allow on-device AI', false);

  expect(await screen.findByText('Off')).toBeOnTheScreen();
});

import { createDeviceServices } from '../src/device/createDeviceServices';
import { registerApp } from '../src/device/registerApp';
import { createFakeAccountServices } from './fakes/createFakeAccountServices';
import { createFakeDraftServices } from './fakes/createFakeDraftServices';

// Debug builds fake every service that needs the server. The on-device model is the real one.
const deviceServices = createDeviceServices();
const accountServices = createFakeAccountServices({ clock: deviceServices.clock });
const { cloudDraftEngine } = createFakeDraftServices();

registerApp({ ...deviceServices, ...accountServices, cloudDraftEngine });

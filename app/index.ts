import { createApiServices } from './src/api/createApiServices';
import { getReleaseServerUrl } from './src/api/getReleaseServerUrl';
import { createDeviceServices } from './src/device/createDeviceServices';
import { registerApp } from './src/device/registerApp';

const deviceServices = createDeviceServices();
const apiServices = createApiServices({
  serverUrl: getReleaseServerUrl(),
  secureStorage: deviceServices.secureStorage,
});

registerApp({ ...deviceServices, ...apiServices });

import type { Services } from '../../src/services/Services';
import { FakeDraftEngine } from './FakeDraftEngine';
import { FakeOnDeviceModel } from './FakeOnDeviceModel';

export function createFakeDraftServices(): Pick<Services, 'onDeviceModel' | 'cloudDraftEngine'> {
  return { onDeviceModel: new FakeOnDeviceModel(), cloudDraftEngine: new FakeDraftEngine() };
}

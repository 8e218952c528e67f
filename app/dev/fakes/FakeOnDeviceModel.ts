import type {
  ModelAvailability,
  ModelDownloadOutcome,
  OnDeviceModel,
} from '../../src/services/DraftEngine';
import { FakeDraftEngine } from './FakeDraftEngine';

/** From `consent_required` it follows Android's steps: `downloadable`, then `available`. */
export class FakeOnDeviceModel extends FakeDraftEngine implements OnDeviceModel {
  availability: ModelAvailability = 'available';
  isInitialized = false;
  runDownload: OnDeviceModel['downloadModel'] = async () => 'completed';

  async initializeModel(): Promise<void> {
    this.isInitialized = true;
  }

  async getAvailability(): Promise<ModelAvailability> {
    const hasJustConsented = this.isInitialized && this.availability === 'consent_required';
    return hasJustConsented ? 'downloadable' : this.availability;
  }

  async downloadModel(onProgress: (fraction: number) => void): Promise<ModelDownloadOutcome> {
    const outcome = await this.runDownload(onProgress);
    if (outcome === 'completed') {
      this.availability = 'available';
    }
    return outcome;
  }
}

import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { openAppServices } from '../../src/services/AppServices';
import { seedForm, type FormSeed } from '../sampleData/seedForm';
import { seedSampleData } from '../sampleData/seedSampleData';
import { createPreviewServices } from './createPreviewServices';
import { findQueryParameter } from './findQueryParameter';

declare global {
  /** Forms that an end-to-end test stores before the first launch. */
  var formSeeds: FormSeed[] | undefined;
}

export async function startPreview(storageName: string): Promise<void> {
  const services = createPreviewServices(storageName);

  const seededKey = `${storageName}/isSeeded`;
  if (localStorage.getItem(seededKey) === null) {
    localStorage.setItem(seededKey, 'true');
    const appServices = await openAppServices(services);
    if (findQueryParameter('data') === 'sample') {
      await seedSampleData(appServices);
    }
    for (const seed of globalThis.formSeeds ?? []) {
      await seedForm(appServices, seed);
    }
  }

  const container = document.body.appendChild(document.createElement('div'));
  container.id = 'root';
  createRoot(container).render(<App services={services} />);
}

import { FORM_TEMPLATES, MILLISECONDS_PER_DAY } from '@form-kiosk/domain';
import { recordBackup } from '../../src/database/formBackups';
import { updatePreferences } from '../../src/database/preferences';
import type { AppServices } from '../../src/services/AppServices';
import { generateResponses } from './generateResponses';
import { seedForm, type FormSeed } from './seedForm';

const SAMPLE_FORMS: (FormSeed & { responseCount: number })[] = [
  {
    definition: FORM_TEMPLATES.visitorSignIn.definition,
    responseCount: 84,
    settings: {
      businessName: 'Fernwick Labs',
      welcomeText: 'Hello there. Let’s get you signed in.',
      thankYouText: 'Take a seat. We’ll be right with you.',
    },
  },
  {
    definition: FORM_TEMPLATES.cafeFeedback.definition,
    responseCount: 140,
    settings: { themeName: 'marigold', businessName: 'Tiny Heron Café' },
  },
  {
    definition: FORM_TEMPLATES.patientIntake.definition,
    responseCount: 32,
    settings: { themeName: 'harbor', businessName: 'Sample Bay Clinic' },
  },
  {
    definition: FORM_TEMPLATES.hotelStay.definition,
    responseCount: 48,
    settings: { themeName: 'midnight', businessName: 'Hotel Meridiana' },
  },
  {
    definition: FORM_TEMPLATES.safetyInspection.definition,
    responseCount: 12,
    settings: { themeName: 'contrast' },
  },
  {
    definition: FORM_TEMPLATES.eventRegistration.definition,
    responseCount: 0,
    status: 'draft',
    settings: { themeName: 'rose' },
  },
];

export async function seedSampleData(services: AppServices): Promise<void> {
  const now = services.clock.getTime();
  await updatePreferences(services.database, { deviceName: 'Front desk' });
  for (const [index, { responseCount, ...seed }] of SAMPLE_FORMS.entries()) {
    const responses = generateResponses(seed.definition, responseCount, now);
    const updatedAt = now - index * MILLISECONDS_PER_DAY;
    const { formId } = await seedForm(services, { ...seed, responses, updatedAt });
    await recordBackup(services.database, [formId], now - MILLISECONDS_PER_DAY);
  }
}

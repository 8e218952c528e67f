import { FORM_TEMPLATES, type FormTemplate, type KioskThemeName } from '@form-kiosk/domain';
import type { IconName } from '../ui';

export interface CatalogEntry extends FormTemplate {
  icon: IconName;
  themeName: KioskThemeName;
}

/** The templates in display order. */
export const TEMPLATE_CATALOG: CatalogEntry[] = [
  { ...FORM_TEMPLATES.visitorSignIn, icon: 'badge-account-outline', themeName: 'pine' },
  { ...FORM_TEMPLATES.eventCheckIn, icon: 'ticket-confirmation-outline', themeName: 'marigold' },
  { ...FORM_TEMPLATES.leadCapture, icon: 'card-account-details-outline', themeName: 'harbor' },
  { ...FORM_TEMPLATES.hotelStay, icon: 'bed-outline', themeName: 'midnight' },
  { ...FORM_TEMPLATES.safetyInspection, icon: 'clipboard-check-outline', themeName: 'rose' },
  { ...FORM_TEMPLATES.cafeFeedback, icon: 'coffee-outline', themeName: 'marigold' },
  { ...FORM_TEMPLATES.patientIntake, icon: 'stethoscope', themeName: 'harbor' },
  { ...FORM_TEMPLATES.treatmentConsent, icon: 'file-sign', themeName: 'pine' },
  { ...FORM_TEMPLATES.eventRegistration, icon: 'calendar-check-outline', themeName: 'midnight' },
  { ...FORM_TEMPLATES.openingChecklist, icon: 'store-outline', themeName: 'marigold' },
  { ...FORM_TEMPLATES.courseSurvey, icon: 'school-outline', themeName: 'rose' },
  { ...FORM_TEMPLATES.employeePulse, icon: 'account-group-outline', themeName: 'pine' },
];

import { cafeFeedback, courseSurvey, employeePulse } from './content/feedback';
import { eventCheckIn, eventRegistration, leadCapture } from './content/events';
import { hotelStay } from './content/hotelStay';
import { openingChecklist, safetyInspection } from './content/inspections';
import { patientIntake, treatmentConsent } from './content/clinic';
import { visitorSignIn } from './content/visitorSignIn';

export const FORM_TEMPLATES = {
  visitorSignIn,
  eventCheckIn,
  leadCapture,
  hotelStay,
  safetyInspection,
  cafeFeedback,
  eventRegistration,
  patientIntake,
  treatmentConsent,
  openingChecklist,
  courseSurvey,
  employeePulse,
};

import { defineOptions, defineSection, defineTemplate, requireAnswer } from '../defineTemplate';
import { birthDateQuestion, nameQuestion, phoneQuestion } from './contactQuestions';

export const patientIntake = defineTemplate({
  title: 'Patient intake',
  summary: 'History, allergies and a signed privacy notice.',
  description: 'Help us prepare for your appointment.',
  questions: [
    ...defineSection('About you', [nameQuestion, birthDateQuestion, phoneQuestion]),
    ...defineSection('Your health', [
      {
        id: 'reason',
        type: 'long_text',
        label: 'What’s the reason for your visit?',
        required: true,
      },
      {
        id: 'conditions',
        type: 'multi_choice',
        label: 'Do you have any of these conditions?',
        help: 'Skip this question if none applies.',
        required: false,
        options: defineOptions('conditions', [
          'Asthma',
          'Diabetes',
          'Heart disease',
          'High blood pressure',
        ]),
        allowOther: true,
      },
      { id: 'has-allergies', type: 'yes_no', label: 'Do you have any allergies?', required: true },
      {
        id: 'allergies',
        type: 'short_text',
        label: 'What are you allergic to?',
        required: true,
        condition: requireAnswer('has-allergies', 'yes'),
      },
      {
        id: 'medication',
        type: 'long_text',
        label: 'Which medicines do you take?',
        required: false,
      },
    ]),
    ...defineSection('Privacy', [
      {
        id: 'privacy',
        type: 'consent',
        label: 'How we use your information',
        body: 'We add your answers to your patient record and use them to plan your care. Only the people who look after you can see them.\n\nYou can ask to see or correct your record at any time.',
        requiresSignature: true,
        required: true,
      },
    ]),
  ],
});

export const treatmentConsent = defineTemplate({
  title: 'Treatment consent',
  summary: 'Signed consent from a patient or guardian.',
  description: 'Please read each page before you sign.',
  questions: [
    {
      id: 'introduction',
      type: 'statement',
      label: 'Before you begin',
      body: 'This form records your consent to the treatment that your clinician described. If anything is unclear, ask us before you sign.',
      required: false,
    },
    { ...nameQuestion, label: 'What’s the patient’s full name?' },
    { ...birthDateQuestion, label: 'What’s the patient’s date of birth?' },
    { id: 'treatment', type: 'short_text', label: 'Which treatment is this for?', required: true },
    { id: 'is-patient', type: 'yes_no', label: 'Are you the patient?', required: true },
    {
      id: 'guardian',
      type: 'short_text',
      label: 'What’s your name and relationship to the patient?',
      required: true,
      condition: requireAnswer('is-patient', 'no'),
    },
    {
      id: 'consent',
      type: 'consent',
      label: 'Consent to treatment',
      body: 'The treatment, its benefits, its risks and the alternatives have been explained to me, and I have had the chance to ask questions.\n\nI understand that I can withdraw my consent at any time.',
      requiresSignature: true,
      required: true,
    },
  ],
});

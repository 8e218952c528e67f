import type { Question } from '../../questions';
import { defineOptions, defineSection, defineTemplate, requireAnswer } from '../defineTemplate';

/** A yes/no check that asks for a note and a photo when the answer is No. */
function defineCheck(id: string, subject: string, label: string): Question[] {
  const condition = requireAnswer(id, 'no');
  return [
    { id, type: 'yes_no', label, required: true },
    {
      id: `${id}-note`,
      type: 'long_text',
      label: `${subject}: what’s wrong?`,
      required: true,
      condition,
    },
    {
      id: `${id}-photo`,
      type: 'photo',
      label: `${subject}: add a photo`,
      required: false,
      condition,
    },
  ];
}

export const safetyInspection = defineTemplate({
  title: 'Safety inspection',
  summary: 'A walk-round with notes and photos for each fault.',
  description: 'Answer No to add a note and a photo.',
  questions: [
    ...defineSection('Details', [
      { id: 'area', type: 'short_text', label: 'Which area are you inspecting?', required: true },
      { id: 'name', type: 'short_text', label: 'Inspector’s name', required: true },
    ]),
    ...defineSection('Fire safety', [
      ...defineCheck('exits', 'Exits', 'Are all exits clear and unlocked?'),
      ...defineCheck(
        'extinguishers',
        'Extinguishers',
        'Are the extinguishers in place and in date?',
      ),
    ]),
    ...defineSection('Work area', [
      ...defineCheck('floors', 'Floors', 'Are the floors dry and free of trip hazards?'),
      ...defineCheck('cables', 'Cables', 'Are cables and plugs undamaged?'),
      ...defineCheck('first-aid', 'First aid', 'Is the first aid kit fully stocked?'),
    ]),
    ...defineSection('Sign-off', [
      { id: 'signature', type: 'signature', label: 'Inspector’s signature', required: true },
    ]),
  ],
});

export const openingChecklist = defineTemplate({
  title: 'Opening checklist',
  summary: 'Daily tasks and fridge temperatures for staff.',
  description: 'Complete this before you open the doors.',
  questions: [
    { id: 'name', type: 'short_text', label: 'Who is opening today?', required: true },
    {
      id: 'tasks',
      type: 'multi_choice',
      label: 'Which tasks are done?',
      required: true,
      options: defineOptions('tasks', [
        'Alarm off',
        'Till counted',
        'Surfaces cleaned',
        'Stock dates checked',
      ]),
    },
    {
      id: 'temperature',
      type: 'number',
      label: 'Fridge temperature in °C',
      required: true,
      min: -10,
      max: 30,
    },
    {
      id: 'action',
      type: 'long_text',
      label: 'The fridge is too warm. What did you do?',
      required: true,
      condition: { questionId: 'temperature', operator: 'greater_than', value: 5 },
    },
    ...defineCheck('equipment', 'Equipment', 'Is all the equipment working?'),
  ],
});

import { FORM_TEMPLATES } from '../domain/src';
import { AnalyticsPage } from './pages/AnalyticsPage';
import { FormsPage } from './pages/FormsPage';
import { getCenter } from './support/dragTouch';
import { expect, test } from './support/fixtures';
import { openKiosk } from './support/openKiosk';

const { definition } = FORM_TEMPLATES.hotelStay;

const GUESTS = [
  {
    language: 'العربية',
    start: 'اضغط للبدء',
    next: 'التالي',
    breakfast: 'الإفطار',
    submit: 'إرسال',
    restart: 'الشخص التالي',
  },
  {
    language: 'Deutsch',
    start: 'Jetzt starten',
    next: 'Weiter',
    breakfast: 'Frühstück',
    submit: 'Senden',
    restart: 'Nächste Person',
  },
  {
    language: 'English',
    start: 'Tap to start',
    next: 'Next',
    breakfast: 'Breakfast',
    submit: 'Submit',
    restart: 'Next person',
  },
];

async function answerHotelForm(kiosk, guest) {
  await kiosk.selectLanguage(guest.language);
  await kiosk.tapControl(guest.start);
  await kiosk.selectRating(5);
  await kiosk.tapControl(guest.next);
  await kiosk.selectRating(4);
  await kiosk.tapControl(guest.next);
  await kiosk.toggleChoice(guest.breakfast);
  await kiosk.tapControl(guest.next);
  await kiosk.selectRating(9);
  await kiosk.tapControl(guest.next);
  await kiosk.tapControl(guest.next);
  await kiosk.tapControl(guest.submit);
  await kiosk.tapControl(guest.restart);
}

test(
  'a hotel form answered in three languages gives one set of counts',
  { tag: '@tablet' },
  async ({ page }) => {
    const analytics = new AnalyticsPage(page);
    const kiosk = await openKiosk(page, { definition, settings: { thankYouSeconds: 30 } });

    for (const guest of GUESTS) {
      await answerHotelForm(kiosk, guest);
    }
    await kiosk.exitKiosk();
    await new FormsPage(page).openForm(definition.title, 'Analytics');

    await expect(analytics.getTotal('Total responses')).toHaveText('3');
    await expect(analytics.getBar('What did you enjoy most?', 'Breakfast')).toHaveAccessibleName(
      /^Breakfast: 3, 100/,
    );
  },
);

test('Arabic lays out right to left without a restart', { tag: '@phone' }, async ({ page }) => {
  const kiosk = await openKiosk(page, { definition });

  await kiosk.selectLanguage('العربية');
  await kiosk.tapControl('اضغط للبدء');

  const backCenter = await getCenter(kiosk.getControl('رجوع'));
  const nextCenter = await getCenter(kiosk.getControl('التالي'));
  expect(nextCenter.x).toBeLessThan(backCenter.x);
});

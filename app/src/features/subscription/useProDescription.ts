import { getLocalDate, type ProState, type Timestamp } from '@form-kiosk/domain';
import { useProState } from '../../entitlement/useEntitlement';
import { useServices } from '../../services/useServices';
import { formatDate } from '../../ui';

interface ProTexts {
  title: string;
  message: string;
  /** The label of the button that leads towards checkout. */
  actionLabel: string;
}

/** The wording of the subscription's state on the Paywall, in Settings and on the Forms list. */
export function useProDescription(): ProTexts & Pick<ProState, 'status'> {
  const { clock } = useServices();
  const state = useProState();
  const formatTimestamp = (timestamp: Timestamp): string =>
    formatDate(getLocalDate(timestamp, clock.getUtcOffsetMinutes()), 'd MMMM yyyy');
  return { status: state.status, ...getProTexts(state, formatTimestamp) };
}

function getProTexts(state: ProState, formatTimestamp: (timestamp: Timestamp) => string): ProTexts {
  switch (state.status) {
    case 'free':
      return {
        title: 'You’re on the free plan',
        message: 'Get kiosk mode, responses, analytics and export.',
        actionLabel: 'Subscribe',
      };
    case 'pending':
      return {
        title: 'Waiting for your payment',
        message: 'Pro starts as soon as your payment arrives.',
        actionLabel: 'See payment details',
      };
    case 'active':
      return {
        title: `Active until ${formatTimestamp(state.endsAt)}`,
        message: 'Everything in Pro is unlocked on this device.',
        actionLabel: 'Renew',
      };
    case 'expiring':
      return {
        title: `Pro ends on ${formatTimestamp(state.endsAt)}`,
        message: 'Renewing early adds to the time you have left.',
        actionLabel: 'Renew',
      };
    case 'grace':
      return {
        title: `Pro works offline until ${formatTimestamp(state.endsAt)}`,
        message: 'Your paid period has ended. Connect to the internet to renew it.',
        actionLabel: 'Renew',
      };
    case 'lapsed':
      return {
        title: `Pro ended on ${formatTimestamp(state.endsAt)}`,
        message: 'You can still view, search and back up your responses.',
        actionLabel: 'Renew',
      };
    case 'incorrect_clock':
      return {
        title: 'This device’s date looks wrong',
        message: 'Pro is paused. Correct the date, or connect to the internet and tap Restore.',
        actionLabel: 'Check subscription',
      };
  }
}

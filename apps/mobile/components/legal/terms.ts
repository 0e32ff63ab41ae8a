import { MINIMUM_AGE } from '@banquette/core/people/sign-up';
import type { LegalText } from './LegalScreen';

export const terms: LegalText = {
  title: 'Terms',
  summary: 'Banquette takes your booking. The venue hosts your night.',
  sections: [
    {
      heading: 'Your account',
      paragraphs: [
        `You must be ${MINIMUM_AGE} or older. A venue may set a higher age and a dress code, and may ask for ID at the door.`,
        'Keep your sign-in codes and door codes to yourself. Whoever shows a door code can be let in with it.',
      ],
    },
    {
      heading: 'Tables',
      paragraphs: [
        'A table is held for 10 minutes while you pay, and is yours once the deposit is paid. The prices and terms that you saw then stay with your booking.',
        'The minimum spend is the least that your party agrees to spend on orders. The deposit counts toward it. The venue collects the rest on the night, with any service charge and tax.',
      ],
    },
    {
      heading: 'Cancelling',
      paragraphs: [
        'The host can cancel. Up to the deadline shown at checkout, the deposit is refunded in full. After it, the venue keeps the deposit.',
        'A party that has not checked in two hours after its arrival time loses the table and the deposit. If the venue cancels, you are refunded in full.',
      ],
    },
    {
      heading: 'Tickets and shares',
      paragraphs: [
        'Tickets are refunded when the event is called off or the venue closes for good. You can pass a ticket to someone else.',
        'A share of a deposit that you pay goes to the host. Leaving the party does not return it. A refunded cancellation does.',
      ],
    },
    {
      heading: 'Reviews and conduct',
      paragraphs: [
        'Reviews are public and appear under your name. Write only about nights that you had. Abusive, hateful, sexual or illegal content is not tolerated.',
        'You can report a review, a person or a venue, and you can block a person. We may hide content and suspend venues that break these terms.',
      ],
    },
    {
      heading: 'Running a venue',
      paragraphs: [
        'A venue’s admins answer for its licences, its listing, its prices and its team, and for honouring confirmed bookings. We review each venue before guests can see it.',
      ],
    },
  ],
};

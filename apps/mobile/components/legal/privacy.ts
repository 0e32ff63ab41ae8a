import type { LegalText } from './LegalScreen';

export const privacy: LegalText = {
  title: 'Privacy policy',
  summary: 'We keep what a booking needs. We sell nothing and show no ads.',
  sections: [
    {
      heading: 'What we keep',
      paragraphs: [
        'Your name, photo and home city, your e-mail address or phone number, and an account identifier.',
        'Your bookings, tickets, orders and payments, and the reviews, bookmarks and follows that you make. Card numbers go to the payment processor alone and never reach us.',
        'If you allow it, your location is used to look up the venues near you. It is not saved with your account.',
      ],
    },
    {
      heading: 'Who sees it',
      paragraphs: [
        'People who are signed in can find your name, photo and home city. Reviews are public. Other guests never see your e-mail address or phone number.',
        'Your party and the venue’s team see your name on a booking, with its guest list and its orders.',
        'Your account starts private. If you share your activity, your followers see which venues you booked, reviewed or bookmarked, but never the night, the time or the table.',
      ],
    },
    {
      heading: 'Who handles it for us',
      paragraphs: [
        'Google Firebase stores accounts and data, and Google Maps draws the map. Mail, SMS and payment providers get what they need to send a message or take a payment.',
        'Sentry receives crash reports, with contacts, codes and private links taken out.',
      ],
    },
    {
      heading: 'On your device',
      paragraphs: [
        'A copy of your bookings is kept so that they open without a signal. Signing out removes it.',
      ],
    },
    {
      heading: 'Deleting your account',
      paragraphs: [
        'Delete account, in Profile, removes your name, photo and contacts everywhere. Your reviews stay without your name, unless you choose to remove them. Payment records stay for the venues’ books, without you in them.',
      ],
    },
  ],
};

import { LINK_LIFETIME_MINUTES } from '@core';

export const en = {
  appName: 'Sumiran',
  languageName: 'English',
  nudge: {
    formatTitle: (fromName: string): string => `${fromName} is thinking of you`,
    body: 'A gentle reminder to sit for your jap today.',
  },
  mail: {
    lifetime: `The link works once, for ${LINK_LIFETIME_MINUTES} minutes.`,
    signIn: {
      subject: 'Your Sumiran sign-in link',
      introduction: 'Namaste. Open this link on your phone to sign in to Sumiran.',
      action: 'Sign in',
      footer: 'If you did not ask for it, you can ignore this email.',
    },
    deleteAccount: {
      subject: 'Confirm deleting your Sumiran account',
      introduction:
        'Namaste. Open this link to confirm that you want your Sumiran account deleted.',
      action: 'Review and confirm',
      footer: 'If you did not ask for it, ignore this email. Nothing will be deleted.',
    },
  },
  pages: {
    openApp: 'Open the app',
    signInTitle: 'Sign in to Sumiran',
    signInHelp: 'If the app does not open, copy the address of this page and paste it in the app.',
    inviteTitle: 'You are invited to chant together',
    inviteHelp:
      'No app yet? Install Sumiran, which is free. Then open this link again, or enter the code under Groups.',
    notFoundTitle: 'This link is not complete',
    notFoundBody: 'Check that you copied all of it, or ask for a new one.',
    expiredTitle: 'Link expired, send again',
    expiredBody: 'Nothing was changed by this link.',
    sendAgain: 'Send again',
    rateLimitedTitle: 'Too many emails',
    rateLimitedBody: 'Please try again in an hour.',
    errorTitle: 'That did not finish',
    errorBody: 'Please go back and try again.',
    deletionTitle: 'Delete your account',
    deletionBody: 'Enter the email you sign in with. We will send a link to confirm.',
    emailLabel: 'Email',
    emailInvalid: 'Enter an email like name@example.com.',
    sendLink: 'Send the link',
    sentTitle: 'Check your inbox',
    sentBody: 'We sent a link. Nothing is deleted until you open it and confirm.',
    confirmTitle: 'Delete this account for good?',
    confirmBody:
      'Your counts, streaks, vows and deities will be erased, and you will leave every group. This cannot be undone.',
    confirmAction: 'Delete my account',
    deletedTitle: 'Account deleted',
    deletedBody: 'Sumiran no longer holds an account for this email.',
  },
  privacy: {
    title: 'Privacy policy',
    contact: 'Questions',
    sections: [
      {
        heading: 'What Sumiran keeps',
        body: 'Your email, the name you choose, your language and time zone, your deity and mantra, your goals and vows, your counts with their times, and your groups, nudges and cheers. They are used only to run the app for you. Reminders stay on your phone.',
      },
      {
        heading: 'What your groups see',
        body: 'Members see your name, your count for the day, when you joined and when your day ends. They never see your email, deity, mantra, streak, vows or lifetime total.',
      },
      {
        heading: 'The leaderboard',
        body: 'Only if you join it, other participants see your name and lifetime total. Leaving removes your entry at once.',
      },
      {
        heading: 'Who handles the data',
        body: 'It is stored with Google Firebase, and our email provider delivers your links. To prevent abuse, a hashed form of your IP address is kept for about a day, and server logs are kept for 30 days. There are no ads and no analytics, and nothing is sold.',
      },
      {
        heading: 'Taking or deleting your data',
        body: 'In Settings you can export your history or delete your account. Deleting erases your data. Names you added to a group’s total stay in that total, without your name.',
      },
    ],
  },
};

export default {
  settings: {
    title: 'Settings',
    display: 'Display',
    plan: 'Plan',
    data: 'Your data',
    units: {
      title: 'Units',
      labels: {
        yd: 'Yards',
        m: 'Metres',
      },
      hints: {
        m: 'Yard lines and distance bands stay in yards',
      },
    },
    fieldMarkings: {
      title: 'Field markings',
      labels: {
        highSchool: 'High school',
        college: 'College',
        pro: 'Pro',
      },
      hints: {
        highSchool: 'Widest hashes, wide posts',
        college: 'Wide hashes, narrow posts',
        pro: 'Hashes in line with the posts',
      },
    },
    theme: {
      title: 'Theme',
      labels: {
        system: 'System',
        light: 'Light',
        dark: 'Dark',
      },
      hints: {
        light: 'Easiest to read in sunlight',
      },
    },
    language: {
      title: 'Language',
      labels: {
        system: 'System',
        en: 'English',
        es: 'Español',
      },
    },
  },
  about: {
    title: 'About Hashmark',
    description: 'Everything stays on this phone',
    version: 'Version {{version}}',
    privacy: 'Privacy',
    privacyStatement:
      'Hashmark has no account and collects nothing about you. Your athletes, reps and videos stay on this phone and are left out of its cloud backup.\n\nA backup, spreadsheet, image or video goes to the share sheet only when you ask. The only other connections are to your app store, for Premium, and to load an ad that you choose to watch.',
    licenses: 'Font licences',
  },
};

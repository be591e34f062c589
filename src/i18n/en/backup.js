export default {
  backup: {
    title: 'Back up',
    lastBackup: 'Last backup {{date}}',
    noBackup: 'No backup yet',
    explanation:
      'This phone holds the only copy of your training. A backup is one file with every athlete, session, rep and check-in. Save it somewhere off this phone.',
    noVideos: 'Videos are not included in a backup.',
    save: 'Save backup',
  },
  restore: {
    title: 'Restore a backup',
    introTitle: 'Bring your training back',
    introMessage:
      'Restoring adds what this phone doesn’t have. Nothing here is changed or deleted, and you’ll see what’s new before you confirm.',
    chooseFile: 'Choose backup file',
    chooseAnotherFile: 'Choose another file',
    reading: 'Checking the file…',
    confirm: 'Restore',
    fromFile: 'From {{fileName}}',
    planTitles: {
      preview: 'This will add',
      restoring: 'Restoring…',
      done: 'Added',
    },
    stillRestoring: 'Wait for the restore to finish.',
    done: 'Your backup is restored.',
    nothingNewTitle: 'Nothing to add',
    nothingNewMessage: 'Everything in this backup is already on this phone.',
    nothingChanged: 'Nothing was changed.',
    collections: {
      athletes: 'Athletes',
      sessions: 'Sessions',
      reps: 'Reps',
      checkIns: 'Check-ins',
    },
    recordNames: {
      athletes: 'Athlete {{recordNumber}} in the file',
      sessions: 'Session {{recordNumber}} in the file',
      reps: 'Rep {{recordNumber}} in the file',
      checkIns: 'Check-in {{recordNumber}} in the file',
    },
    errors: {
      tooLarge: 'This file is over the {{maxSizeMb}} MB limit for a backup.',
      unreadable:
        'This file couldn’t be read. Check that it’s a backup saved on this phone as UTF-8 text.',
      encoding:
        'This file isn’t UTF-8 text. If it’s a backup that you edited, save it again as UTF-8.',
      foreign: 'This file isn’t a Hashmark backup.',
      damaged: 'This backup is incomplete or damaged. Try another copy.',
      newerVersion:
        'This backup is from a newer version of Hashmark. Update the app, then try again.',
      invalidSection: 'The “{{field}}” part of this backup is missing or damaged.',
      invalidValue: '{{record}} has a bad value for “{{field}}”: {{value}}.',
      missingValue: '{{record}} has no “{{field}}”.',
      incompleteRep: '{{record}} lacks the result or measurement that its kind needs.',
      duplicate: '{{record}} repeats an earlier one.',
      missingAthlete: '{{record}} refers to an athlete who isn’t in the backup.',
      missingSession: '{{record}} refers to a session that isn’t in the backup.',
      athleteNotInSession: '{{record}} refers to an athlete who isn’t in its session.',
      writeFailed:
        'The restore stopped because your phone couldn’t save. Free up some space, then restore the same file again to add the rest.',
    },
  },
};

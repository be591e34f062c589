export const DEFAULT_SETTINGS = {
  // null until onboarding is complete.
  role: null,
  activeAthleteId: null,
  units: 'yd',
  fieldMarkings: 'highSchool',
  theme: 'system',
  language: 'system',
  lastBackupAt: null,
  // Tripod timer. null turns the countdown or the automatic stop off.
  countdownSec: null,
  autoStopSec: null,
};

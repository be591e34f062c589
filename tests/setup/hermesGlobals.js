// Hermes lacks these globals. Removing them makes a test fail where a phone would.
delete globalThis.crypto;
delete Intl.PluralRules;
delete Intl.ListFormat;
delete Intl.RelativeTimeFormat;
delete Intl.Locale;
delete Intl.Segmenter;

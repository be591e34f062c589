import { createBackup } from '../../../tests/support/backup';
import {
  createAthlete,
  createCheckIn,
  createFieldGoalRep,
  createPuntRep,
  KICKER,
  NOW,
  PUNTER,
} from '../../../tests/support/records';
import { parseBackup } from './parseBackup';
import { serializeBackup } from './serializeBackup';

const BACKUP = createBackup({
  athletes: [createAthlete({ name: 'Inés' })],
  reps: [createFieldGoalRep()],
});
const BACKUP_TEXT = JSON.stringify(BACKUP);

const serializeRecords = (recordOptions) => JSON.stringify(createBackup(recordOptions));
const parseRep = (rep) => parseBackup(serializeRecords({ reps: [rep] })).reps[0];
const saveWithEncoding = (text, encoding) => Buffer.from(text, encoding).toString('utf8');

test.each([
  ['a byte order mark', `\uFEFF${BACKUP_TEXT}`],
  ['indentation and CRLF', `${JSON.stringify(BACKUP, null, '\t')}\n`.replaceAll('\n', '\r\n')],
])('reads a file with %s', (_description, text) => {
  expect(parseBackup(text).athletes).toEqual(BACKUP.athletes);
});

test('keeps the accents of an export saved again in a Windows code page', () => {
  const text = serializeBackup({ athletes: BACKUP.athletes, sessionLogs: [], exportedAt: NOW });

  expect(parseBackup(saveWithEncoding(text, 'latin1')).athletes[0].name).toBe('Inés');
});

test.each([
  ['a truncated file', BACKUP_TEXT.slice(0, -20), 'damaged'],
  ['an empty file', '', 'foreign'],
  ['a spreadsheet', 'Date,Time,Athlete', 'foreign'],
  ['other JSON', '{"goals":[]}', 'foreign'],
  ['JSON null', 'null', 'foreign'],
  ['UTF-16', saveWithEncoding(BACKUP_TEXT, 'utf16le'), 'encoding'],
  ['accents in a Windows code page', saveWithEncoding(BACKUP_TEXT, 'latin1'), 'encoding'],
  ['version 2', JSON.stringify({ ...BACKUP, version: 2 }), 'newerVersion'],
  ['a missing collection', JSON.stringify({ ...BACKUP, reps: undefined }), 'invalidSection'],
  ['a null record', JSON.stringify({ ...BACKUP, reps: [null] }), 'missingValue'],
])('rejects %s', (_description, text, expectedCode) => {
  expect(() => parseBackup(text)).toThrow(`code ${expectedCode}`);
});

test.each([
  ['yardLine 5', { reps: [createFieldGoalRep({ yardLine: 5 })] }, 'invalidValue'],
  ['a made kick with missDir', { reps: [createFieldGoalRep({ missDir: 'WL' })] }, 'invalidValue'],
  ['hangtime 0', { reps: [createPuntRep({ hangtime: 0 })] }, 'invalidValue'],
  [
    'a date that does not exist',
    { session: { startedAt: '2027-02-30T10:00:00Z' } },
    'invalidValue',
  ],
  ['an id that every object has as a key', { session: { id: 'constructor' } }, 'invalidValue'],
  [
    'a field goal without a result',
    { reps: [createFieldGoalRep({ made: null })] },
    'incompleteRep',
  ],
  [
    'a repeated id',
    { reps: [createPuntRep({ id: 'rep' }), createPuntRep({ id: 'rep' })] },
    'duplicate',
  ],
  ['an unknown sessionId', { reps: [createPuntRep({ sessionId: 'other' })] }, 'missingSession'],
  ['an unknown athleteId', { checkIns: [createCheckIn({ athleteId: 'other' })] }, 'missingAthlete'],
  ['an unknown id in athleteIds', { session: { athleteIds: ['other'] } }, 'missingAthlete'],
  [
    'a rep of an athlete outside the session',
    { athletes: [KICKER, PUNTER], session: { athleteIds: [PUNTER.id] }, reps: [createPuntRep()] },
    'athleteNotInSession',
  ],
])('rejects records with %s', (_description, recordOptions, expectedCode) => {
  expect(() => parseBackup(serializeRecords(recordOptions))).toThrow(`code ${expectedCode}`);
});

test('gives an absent nullable field its default', () => {
  expect(parseRep(createPuntRep({ hangtime: undefined })).hangtime).toBeNull();
});

test('removes videoId', () => {
  expect(parseRep(createPuntRep({ videoId: 'clip' })).videoId).toBeNull();
});

test('converts a timestamp with an offset to UTC', () => {
  expect(parseRep(createPuntRep({ createdAt: '2027-01-09T10:00:00-08:00' })).createdAt).toBe(
    '2027-01-09T18:00:00.000Z',
  );
});

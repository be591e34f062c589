import { hasRequiredValues } from '../reps';
import { RECORD_SCHEMAS } from './recordSchemas';
import { BACKUP_FORMAT, BACKUP_VERSION } from './serializeBackup';

const MAX_BACKUP_SIZE_MB = 200;
const BYTES_PER_MB = 1_000_000;
const MAX_QUOTED_VALUE_LENGTH = 40;

// What UTF-8 decoding makes of a file in UTF-16 or in a Windows code page.
const UNDECODABLE_CHARACTERS = ['\u0000', '\uFFFD'];

// code is a key of `restore.errors` in the translations, and details are its interpolation values.
export class BackupError extends Error {
  constructor(code, details = {}) {
    super(`backup rejected with code ${code}: ${JSON.stringify(details)}`);
    this.name = 'BackupError';
    this.code = code;
    this.details = details;
  }
}

export function validateBackupSize(sizeBytes) {
  if (sizeBytes > MAX_BACKUP_SIZE_MB * BYTES_PER_MB)
    throw new BackupError('tooLarge', { maxSizeMb: MAX_BACKUP_SIZE_MB });
}

function parseJson(text) {
  try {
    // trim also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    throw new BackupError(text.includes(BACKUP_FORMAT) ? 'damaged' : 'foreign');
  }
}

function validateEncoding(text) {
  const isUndecodable = UNDECODABLE_CHARACTERS.some((character) => text.includes(character));
  if (isUndecodable) throw new BackupError('encoding');
}

function validateHeader(backup) {
  if (backup?.format !== BACKUP_FORMAT) throw new BackupError('foreign');
  if (backup.version > BACKUP_VERSION) throw new BackupError('newerVersion');
  if (backup.version !== BACKUP_VERSION)
    throw new BackupError('invalidSection', { field: 'version' });
}

function parseCollection(backup, collection) {
  if (!Array.isArray(backup[collection]))
    throw new BackupError('invalidSection', { field: collection });

  return backup[collection].map((record, recordIndex) => {
    const { data, error } = RECORD_SCHEMAS[collection].safeParse(record);
    if (!error) return data;

    const [field = 'id'] = error.issues[0].path;
    const value = JSON.stringify(record?.[field])?.slice(0, MAX_QUOTED_VALUE_LENGTH);
    throw new BackupError(value === undefined ? 'missingValue' : 'invalidValue', {
      collection,
      recordNumber: recordIndex + 1,
      field,
      value,
    });
  });
}

function createUniquenessCheck(getKey) {
  const keys = new Set();
  return (record) => {
    const key = getKey(record);
    const isUnique = !keys.has(key);
    keys.add(key);
    return isUnique;
  };
}

function validateRelations(records) {
  const athleteIds = new Set(records.athletes.map(({ id }) => id));
  const sessionsById = new Map(records.sessions.map((session) => [session.id, session]));

  function validateEach(collection, code, isValid) {
    const recordIndex = records[collection].findIndex((record) => !isValid(record));
    if (recordIndex !== -1)
      throw new BackupError(code, { collection, recordNumber: recordIndex + 1 });
  }

  for (const collection of Object.keys(records))
    validateEach(
      collection,
      'duplicate',
      createUniquenessCheck(({ id }) => id),
    );
  validateEach(
    'checkIns',
    'duplicate',
    createUniquenessCheck(
      ({ sessionId, athleteId, phase }) => `${sessionId}/${athleteId}/${phase}`,
    ),
  );
  validateEach('sessions', 'missingAthlete', (session) =>
    session.athleteIds.every((id) => athleteIds.has(id)),
  );
  for (const collection of ['checkIns', 'reps']) {
    validateEach(collection, 'missingSession', ({ sessionId }) => sessionsById.has(sessionId));
    validateEach(collection, 'missingAthlete', ({ athleteId }) => athleteIds.has(athleteId));
    validateEach(collection, 'athleteNotInSession', ({ sessionId, athleteId }) =>
      sessionsById.get(sessionId).athleteIds.includes(athleteId),
    );
  }
  validateEach('reps', 'incompleteRep', hasRequiredValues);
}

// Returns { athletes, sessions, checkIns, reps }, or throws a BackupError for the first fault.
export function parseBackup(text) {
  validateEncoding(text);
  const backup = parseJson(text);
  validateHeader(backup);

  const records = Object.fromEntries(
    Object.keys(RECORD_SCHEMAS).map((collection) => [
      collection,
      parseCollection(backup, collection),
    ]),
  );
  validateRelations(records);
  return records;
}

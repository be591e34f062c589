// The records of a backup file. An absent nullable or added field takes its default.
import { z } from 'zod';

import { ATHLETE_COLOR_COUNT, MAX_JERSEY_NUMBER, MAX_NAME_LENGTH, POSITIONS } from '../athletes';
import { CHARTED_SET_IDS } from '../chartedSets';
import { RATING_FIELDS_BY_PHASE, RATINGS } from '../checkIns';
import { createTimestamp } from '../dates';
import { REP_KINDS } from '../kinds';
import {
  MAX_DISTANCE_YARDS,
  PLACEMENT_BAND_COUNT,
  PLACEMENT_COLUMN_COUNT,
  PUNT_DIRECTIONS,
} from '../kinds/distanceKick';
import { HASHES, isValidYardLine, MISS_DIRECTIONS } from '../kinds/fieldGoal';
import { LACES, SNAP_KINDS, snapRules, TARGET_CELL_COUNT } from '../kinds/snap';
import { MAX_EXTENSION_COUNT } from '../repLimit';
import { MAX_SESSION_ATHLETE_COUNT, SESSION_TYPES } from '../sessions';
import { MAX_LOCATION_LENGTH, MAX_NOTE_LENGTH } from '../text';
import { isValidTime, roundTime } from '../timing';

const makeNullable = (schema) => schema.nullable().default(null);
const createIndexSchema = (count) => z.int().min(0).lt(count);
const createTextSchema = (maxLength) => z.string().max(maxLength).default('');
const hasUniqueItems = (items) => new Set(items).size === items.length;

// Ids become object keys and storage keys.
const id = z
  .string()
  .regex(/^[\w-]{1,64}$/)
  .refine((value) => !(value in Object.prototype));
const timestamp = z.iso
  .datetime({ offset: true })
  .transform((text) => createTimestamp(Date.parse(text)));
const time = makeNullable(z.number().overwrite(roundTime).refine(isValidTime));
const rating = z.literal(RATINGS);
const note = createTextSchema(MAX_NOTE_LENGTH);

const athleteSchema = z.object({
  id,
  name: z.string().trim().min(1).max(MAX_NAME_LENGTH),
  positions: z.array(z.enum(POSITIONS)).refine(hasUniqueItems),
  jersey: makeNullable(z.int().min(0).max(MAX_JERSEY_NUMBER)),
  archived: z.boolean().default(false),
  createdAt: timestamp,
  // The restore replaces null with the least used colour.
  colorIndex: makeNullable(createIndexSchema(ATHLETE_COLOR_COUNT)),
});

const sessionSchema = z
  .object({
    id,
    type: z.enum(SESSION_TYPES),
    athleteIds: z.array(id).min(1).max(MAX_SESSION_ATHLETE_COUNT).refine(hasUniqueItems),
    location: createTextSchema(MAX_LOCATION_LENGTH),
    status: z.enum(['active', 'completed']),
    startedAt: timestamp,
    endedAt: makeNullable(timestamp),
    repLimit: makeNullable(z.int().min(0)),
    extensionsUsed: z.int().min(0).max(MAX_EXTENSION_COUNT).default(0),
    notes: note,
    chartedSetId: makeNullable(z.enum(CHARTED_SET_IDS)),
    rotatesAthletes: z.boolean().default(false),
  })
  .refine((session) => session.chartedSetId === null || session.type === 'fg', {
    path: ['chartedSetId'],
  });

const checkInSchema = z.object({
  id,
  sessionId: id,
  athleteId: id,
  phase: z.enum(Object.keys(RATING_FIELDS_BY_PHASE)),
  energy: rating,
  soreness: rating,
  selfRating: makeNullable(rating),
  note,
});

function applyRepDefaults(rep) {
  const defaultSnapKind = rep.kind === 'snap' ? snapRules.draftDefaults.snapKind : null;
  return { ...rep, videoId: null, snapKind: rep.snapKind ?? defaultSnapKind };
}

const repSchema = z
  .object({
    id,
    sessionId: id,
    athleteId: id,
    kind: z.enum(REP_KINDS),
    seq: z.int().min(0),
    createdAt: timestamp,
    videoId: makeNullable(z.string()),
    note,
    yardLine: makeNullable(z.number().refine(isValidYardLine)),
    hash: makeNullable(z.enum(HASHES)),
    made: makeNullable(z.boolean()),
    missDir: makeNullable(z.enum(MISS_DIRECTIONS)),
    opTime: time,
    distance: makeNullable(z.number().min(0).max(MAX_DISTANCE_YARDS)),
    hangtime: time,
    direction: makeNullable(z.enum(PUNT_DIRECTIONS)),
    placementCol: makeNullable(createIndexSchema(PLACEMENT_COLUMN_COUNT)),
    placementBand: makeNullable(createIndexSchema(PLACEMENT_BAND_COUNT)),
    snapTime: time,
    snapKind: makeNullable(z.enum(SNAP_KINDS)),
    accuracyCell: makeNullable(createIndexSchema(TARGET_CELL_COUNT)),
    laces: makeNullable(z.enum(LACES)),
  })
  .refine((rep) => !rep.made || rep.missDir === null, { path: ['missDir'] })
  .transform(applyRepDefaults);

export const RECORD_SCHEMAS = {
  athletes: athleteSchema,
  sessions: sessionSchema,
  checkIns: checkInSchema,
  reps: repSchema,
};

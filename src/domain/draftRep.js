import { getAthleteKinds } from './athletes';
import { getKindRules, REP_KINDS } from './kinds';
import { EMPTY_REP_FIELDS, getKindFields, pickFields } from './reps';

const KIND_DEFAULTS = Object.assign(
  {},
  ...REP_KINDS.map((kind) => getKindRules(kind).draftDefaults),
);

const OUTCOME_FIELDS = [
  'videoId',
  ...REP_KINDS.flatMap((kind) => getKindRules(kind).outcomeFields),
];

export function getInitialDraftDefaults(session, athlete) {
  const kind = session.type === 'mixed' ? getAthleteKinds(athlete)[0] : session.type;
  return { kind, ...KIND_DEFAULTS };
}

// The fields that carry over from one rep to the next.
export function getDraftDefaults(draftRep) {
  return pickFields(draftRep, ['kind', ...Object.keys(KIND_DEFAULTS)]);
}

export function createDraftRep({ id, sessionId, athleteId, draftDefaults }) {
  return { id, sessionId, athleteId, ...EMPTY_REP_FIELDS, ...draftDefaults };
}

export function hasOutcome(draftRep) {
  return OUTCOME_FIELDS.some((field) => draftRep[field] !== null);
}

// True when the draft holds a value of kind that its current kind does not have.
export function hasHiddenOutcome(draftRep, kind) {
  const visibleFields = getKindRules(draftRep.kind).outcomeFields;
  return getKindRules(kind).outcomeFields.some(
    (field) => draftRep[field] !== null && !visibleFields.includes(field),
  );
}

// A draft keeps the values of every panel; the rep gets only those of its own kind.
export function createRepFromDraft(draftRep, { seq, createdAt }) {
  return {
    ...pickFields(draftRep, ['id', 'sessionId', 'athleteId', 'kind']),
    seq,
    createdAt,
    ...EMPTY_REP_FIELDS,
    ...pickFields(draftRep, ['videoId', 'note', ...getKindFields(draftRep.kind)]),
  };
}

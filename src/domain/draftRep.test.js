import { createDraftRep, createRepFromDraft, hasOutcome } from './draftRep';

const draftRep = createDraftRep({
  id: 'rep',
  sessionId: 'session',
  athleteId: 'athlete',
  draftDefaults: { kind: 'punt', yardLine: 20, hash: 'M', snapKind: 'punt' },
});

test('does not count draft defaults as an outcome', () => {
  expect(hasOutcome(draftRep)).toBe(false);
});

test.each([{ distance: 0 }, { placementCol: 0 }, { made: false }, { videoId: 'clip' }])(
  'counts %j as an outcome',
  (fields) => {
    expect(hasOutcome({ ...draftRep, ...fields })).toBe(true);
  },
);

test('leaves the values of other kinds out of the saved rep', () => {
  const rep = createRepFromDraft(
    { ...draftRep, distance: 41, made: true },
    { seq: 1, createdAt: '' },
  );

  expect(rep).toMatchObject({ distance: 41, made: null, yardLine: null, snapKind: null });
});

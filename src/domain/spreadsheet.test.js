import { parse } from 'papaparse';

import {
  createAthlete,
  createFieldGoalRep,
  createPuntRep,
  createSession,
  createSnapRep,
} from '../../tests/support/records';
import { createI18n } from '../i18n';
import { serializeSpreadsheet } from './spreadsheet';

function serializeRep(rep, units = 'yd') {
  const athlete = createAthlete({ name: 'Inés' });
  return serializeSpreadsheet({
    sessionLogs: [{ session: createSession(), reps: [rep] }],
    athletesById: new Map([[athlete.id, athlete]]),
    units,
    t: createI18n('en-US').t,
  });
}

const exportRow = (rep, units) => parse(serializeRep(rep, units), { header: true }).data[0];

test('starts with a byte order mark', () => {
  expect(serializeRep(createPuntRep())).toMatch(/^\uFEFFDate,Time,Athlete/);
});

test('writes a field goal with readable values and the local time', () => {
  const rep = createFieldGoalRep({
    createdAt: '2027-01-09T03:30:05.123Z',
    yardLine: 35,
    hash: 'L',
    made: false,
    missDir: 'WL',
  });

  expect(exportRow(rep)).toMatchObject({
    Date: '2027-01-08',
    Time: '19:30:05',
    Athlete: 'Inés',
    'Distance (yd)': '52',
    Hash: 'Left',
    Result: 'Miss',
    'Miss direction': 'Wide left',
    'Hangtime (s)': '',
  });
});

test('writes accuracy cell 0 as its name', () => {
  expect(exportRow(createSnapRep({ accuracyCell: 0 })).Accuracy).toBe('High left');
});

test('writes distances in metres', () => {
  expect(exportRow(createPuntRep({ distance: 41 }), 'm')['Distance (m)']).toBe('37.5');
});

test.each(['=1+1', '+5 yd', '-wind', '@home', ' =1+1', '=1+1\nsecond line', '3/4', '007', 'TRUE'])(
  'keeps the note %j text',
  (note) => {
    expect(exportRow(createPuntRep({ note })).Note).toBe(`'${note}`);
  },
);

test('writes ordinary text with commas, quotes and line breaks unchanged', () => {
  const note = 'Buen golpe, "limpio"\n3 pasos';

  expect(exportRow(createPuntRep({ note })).Note).toBe(note);
});

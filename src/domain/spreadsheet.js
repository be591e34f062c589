import { DateTime } from 'luxon';
import { unparse } from 'papaparse';

import { getKickDistance } from './kinds/fieldGoal';
import { roundHalfUp } from './statistics';
import { convertFromYards } from './units';

// Without it, Excel reads the file in a Windows code page.
const BYTE_ORDER_MARK = '\uFEFF';

// Text that a spreadsheet would run as a formula or convert to a number, date or boolean.
const CONVERTIBLE_TEXT_PATTERN =
  /^\s*[=+\-@]|^[\t\r]|^[\d\s.,:/%$()+-]+(e[+-]?\d+)?$|^(true|false)$/i;

function escapeUserText(text) {
  return CONVERTIBLE_TEXT_PATTERN.test(text) ? `'${text}` : text;
}

// Returns a function that translates a field's value. t is too slow to call for every cell.
function createLabelLookup(t, keyPrefix) {
  const labels = {};
  return (value) => (value === null ? null : (labels[value] ??= t(`${keyPrefix}.${value}`)));
}

// Maps a key of `spreadsheet.columns` in the translations to the function that gives its cell.
function createColumns({ athletesById, units, t }) {
  const convertDistance = (yards) =>
    yards === null ? null : roundHalfUp(convertFromYards(yards, units), 1);

  function createLabelColumn(field, keyPrefix) {
    const getLabel = createLabelLookup(t, keyPrefix);
    return ({ rep }) => getLabel(rep[field]);
  }

  return {
    date: ({ dateTime }) => dateTime.toISODate(),
    time: ({ dateTime }) => dateTime.toISOTime({ precision: 'second', includeOffset: false }),
    athlete: ({ rep }) => escapeUserText(athletesById.get(rep.athleteId).name),
    jersey: ({ rep }) => athletesById.get(rep.athleteId).jersey,
    location: ({ session }) => escapeUserText(session.location),
    seq: ({ rep }) => rep.seq,
    kind: createLabelColumn('kind', 'sessionTypes'),
    distance: ({ rep }) =>
      convertDistance(rep.kind === 'fg' ? getKickDistance(rep.yardLine) : rep.distance),
    yardLine: ({ rep }) => rep.yardLine,
    hash: createLabelColumn('hash', 'directions'),
    result: createLabelColumn('made', 'spreadsheet.results'),
    missDirection: createLabelColumn('missDir', 'missDirections'),
    opTime: ({ rep }) => rep.opTime,
    hangtime: ({ rep }) => rep.hangtime,
    direction: createLabelColumn('direction', 'directions'),
    placementBand: createLabelColumn('placementBand', 'landingGrid.bands'),
    placementColumn: createLabelColumn('placementCol', 'landingGrid.columns'),
    snapKind: createLabelColumn('snapKind', 'sessionTypes'),
    snapTime: ({ rep }) => rep.snapTime,
    accuracy: createLabelColumn('accuracyCell', 'accuracyCells'),
    laces: createLabelColumn('laces', 'laces'),
    note: ({ rep }) => escapeUserText(rep.note),
    sessionNotes: ({ session }) => escapeUserText(session.notes),
  };
}

// Returns CSV text with one row per rep, oldest first. sessionLogs are ordered newest first.
export function serializeSpreadsheet({ sessionLogs, athletesById, units, t }) {
  const columns = createColumns({ athletesById, units, t });
  const fields = Object.keys(columns).map((key) => t(`spreadsheet.columns.${key}`, { units }));
  const cellGetters = Object.values(columns);

  const data = [...sessionLogs].reverse().flatMap(({ session, reps }) =>
    reps.map((rep) => {
      const row = { session, rep, dateTime: DateTime.fromMillis(Date.parse(rep.createdAt)) };
      return cellGetters.map((getCell) => getCell(row));
    }),
  );
  return BYTE_ORDER_MARK + unparse({ fields, data });
}

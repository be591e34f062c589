import { useStore } from 'react-redux';

import { useFormatter, useShareAction, useSnackbar, useToday } from '../../components';
import { serializeSpreadsheet } from '../../domain/spreadsheet';
import { selectAthletesById } from '../../redux/athleteSelectors';
import { useServices } from '../../services/ServicesContext';

// selectLogs(state) gives the session logs to export. Returns the result of useShareAction.
export function useSpreadsheetExport(selectLogs) {
  const { t, units } = useFormatter();
  const store = useStore();
  const today = useToday();
  const { sharing } = useServices();
  const showSnackbar = useSnackbar();

  return useShareAction(async () => {
    const state = store.getState();
    const sessionLogs = selectLogs(state);
    if (sessionLogs.every(({ reps }) => reps.length === 0)) {
      showSnackbar(t('spreadsheet.noReps'));
      return;
    }
    const text = serializeSpreadsheet({
      sessionLogs,
      athletesById: selectAthletesById(state),
      units,
      t,
    });
    await sharing.shareText({ fileName: `hashmark-reps-${today}.csv`, mimeType: 'text/csv', text });
  });
}

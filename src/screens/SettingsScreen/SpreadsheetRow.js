import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { ListRow } from '../../components';
import { selectSessionLogs } from '../../redux/sessionSelectors';
import { useSpreadsheetExport } from '../shared/useSpreadsheetExport';

export function SpreadsheetRow() {
  const { t } = useTranslation();
  const [exportSpreadsheet, isExporting] = useSpreadsheetExport(selectSessionLogs);

  return (
    <ListRow
      icon="table-arrow-right"
      title={t('spreadsheet.export')}
      aria-busy={isExporting}
      trailing={isExporting && <ActivityIndicator size={20} />}
      onPress={exportSpreadsheet}
    />
  );
}

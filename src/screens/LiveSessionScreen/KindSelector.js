import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components';
import { hasHiddenOutcome } from '../../domain/draftRep';
import { REP_KINDS } from '../../domain/kinds';

// A dot marks a panel that holds values which saving the current kind would drop.
export function KindSelector({ draftRep, onChange }) {
  const { t } = useTranslation();
  const options = REP_KINDS.map((kind) => {
    const name = t(`sessionTypes.${kind}`);
    if (!hasHiddenOutcome(draftRep, kind)) return { value: kind, label: name };
    return {
      value: kind,
      label: `${name} •`,
      accessibilityLabel: t('live.kindWithValues', { name }),
    };
  });

  return (
    <SegmentedControl
      label={t('fields.kind')}
      options={options}
      value={draftRep.kind}
      onChange={(kind) => onChange({ kind })}
    />
  );
}

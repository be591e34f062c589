export function formatNewBest({ id, value, measure }, { t, formatValue }) {
  return t(`bests.new.${id}`, { value: formatValue(value, measure) });
}

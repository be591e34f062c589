import { kickoffRules, puntRules } from './distanceKick';
import { fieldGoalRules } from './fieldGoal';
import { snapRules } from './snap';

const rulesByKind = { fg: fieldGoalRules, kickoff: kickoffRules, punt: puntRules, snap: snapRules };

export const REP_KINDS = Object.keys(rulesByKind);

export function getKindRules(kind) {
  return rulesByKind[kind];
}

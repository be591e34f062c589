// The registry of rep kinds. Screens call getRepKind and never switch on rep.kind.
//
// Components of an entry:
//   Panel({ rep, sessionReps, onChange, ... })  the inputs that may scroll; see RepEditor
//   FixedControls({ rep, onChange, ... })       the inputs that never scroll
//   RepDrawing({ rep })                         one rep
//   SessionChart({ reps, onPressReps })         several reps
//   Analytics({ title, reps, onPressReps })     the free analytics cards
//   AdvancedCharts({ reps, onPressReps })       the Premium charts; optional
//
// Functions of an entry, each with the formatter as its last parameter. A reps parameter holds one
// athlete's reps of one category.
//   describeRep(rep)           { title, detail, badge, summary }
//   getRepFigures(rep)         every field of the rep
//   getSummaryFigures(reps)    the three figures of a session
//   getOverviewFigures(reps)   figures whose labels name the category, most important first
//   getHeadline(reps)          { value, detail } for a session row
//   getAnalyticsFigures(reps)  the free figures across sessions
//   getAdvancedFigures(reps)   the Premium figures; present together with AdvancedCharts
//
// Values of an entry:
//   trend                      { measure, isLowerBetter } of the kind's computeTrendValue rule
//   squadColumns               [{ id, measure, isCounted(rep), computeValue(reps, units),
//                              isLowerBetter, requiresPremium }]
import { fieldGoalRepKind } from './fieldGoal';
import { kickoffRepKind } from './kickoff';
import { puntRepKind } from './punt';
import { snapRepKind } from './snap';

const repKinds = {
  fg: fieldGoalRepKind,
  kickoff: kickoffRepKind,
  punt: puntRepKind,
  snap: snapRepKind,
};

export function getRepKind(kind) {
  return repKinds[kind];
}

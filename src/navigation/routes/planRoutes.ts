import { LibraryScreen } from '../../screens/library/LibraryScreen';
import { MovementScreen } from '../../screens/library/MovementScreen';
import { DayEditorScreen } from '../../screens/plan/DayEditorScreen';
import { NewProgramScreen } from '../../screens/plan/NewProgramScreen';
import { PlanScreen } from '../../screens/plan/PlanScreen';
import { ProgramScreen } from '../../screens/plan/ProgramScreen';
import { ProgramsScreen } from '../../screens/plan/ProgramsScreen';

export const planTabs = { Plan: PlanScreen };

export const planScreens = {
  NewProgram: NewProgramScreen,
  Programs: ProgramsScreen,
  Program: ProgramScreen,
  DayEditor: DayEditorScreen,
  Library: LibraryScreen,
  Movement: MovementScreen,
};

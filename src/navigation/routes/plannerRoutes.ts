import { AiProviderScreen } from '../../screens/planner/AiProviderScreen';
import { PlannerScreen } from '../../screens/planner/PlannerScreen';
import { ProPlansScreen } from '../../screens/pro/ProPlansScreen';
import { ProScreen } from '../../screens/pro/ProScreen';

export const plannerScreens = {
  Planner: PlannerScreen,
  AiProvider: AiProviderScreen,
  Pro: ProScreen,
  ProPlans: ProPlansScreen,
};

import { TodayScreen } from '../../screens/today/TodayScreen';

export const todayTabs = { Today: TodayScreen };

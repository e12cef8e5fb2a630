export interface PlannerServices {}

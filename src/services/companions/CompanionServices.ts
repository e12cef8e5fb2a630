export interface CompanionServices {}

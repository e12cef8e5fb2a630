export interface FoodServices {}

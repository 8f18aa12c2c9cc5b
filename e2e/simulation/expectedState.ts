import type { Meal, WeightEntry } from '../../src/api/types';

type Fields = Record<string, unknown>;

/**
 * What the server must hold at the end, derived from the users' actions alone. An entity exists
 * unless it was deleted, and each field has the value that one of the devices wrote last.
 */
export class ExpectedState {
  private readonly createdIds = new Set<string>();
  private readonly deletedIds = new Set<string>();
  private readonly mealIdsByFoodId = new Map<string, string>();
  private readonly mealIdsWithReplacedFoods = new Set<string>();
  private readonly mealIdsWithScaledFoods = new Set<string>();
  private readonly lastWritesByDevice = new Map<string, Map<string, Fields>>();

  recordCreation(id: string): void {
    this.createdIds.add(id);
  }

  recordDeletion(id: string): void {
    this.deletedIds.add(id);
  }

  recordFood(foodId: string, mealId: string): void {
    this.mealIdsByFoodId.set(foodId, mealId);
  }

  recordWrite(deviceName: string, id: string, fields: Fields): void {
    const lastWrites = this.lastWritesByDevice.get(deviceName) ?? new Map<string, Fields>();
    lastWrites.set(id, { ...lastWrites.get(id), ...fields });
    this.lastWritesByDevice.set(deviceName, lastWrites);
  }

  /** A new description or a manual entry may replace any food of the meal. */
  recordFoodReplacement(mealId: string): void {
    this.mealIdsWithReplacedFoods.add(mealId);
  }

  /** A portion factor, a new unit or a re-estimate may change the amounts that users wrote. */
  recordFoodScaling(mealId: string): void {
    this.mealIdsWithScaledFoods.add(mealId);
  }

  /** Describes each difference from the expected state. */
  listViolations(meals: Meal[], weights: WeightEntry[]): string[] {
    const foods = meals
      .filter((meal) => !this.mealIdsWithScaledFoods.has(meal.id))
      .flatMap((meal) => meal.foods);
    return [
      ...this.listMealAndWeightViolations([...meals, ...weights].map(({ id }) => id)),
      ...meals.flatMap((meal) => this.listFoodViolations(meal)),
      ...[...meals, ...weights, ...foods].flatMap((entity) => this.listFieldViolations(entity)),
    ];
  }

  private listMealAndWeightViolations(storedIds: string[]): string[] {
    const expectedIds = [...this.createdIds].filter((id) => !this.deletedIds.has(id));
    return [
      ...expectedIds.filter((id) => !storedIds.includes(id)).map((id) => `${id} is missing`),
      ...storedIds.filter((id) => !expectedIds.includes(id)).map((id) => `${id} is unexpected`),
    ];
  }

  private listFoodViolations(meal: Meal): string[] {
    if (this.mealIdsWithReplacedFoods.has(meal.id)) return [];
    return [...this.mealIdsByFoodId]
      .filter(([, mealId]) => mealId === meal.id)
      .map(([foodId]) => foodId)
      .filter((id) => meal.foods.some((food) => food.id === id) === this.deletedIds.has(id))
      .map((id) => `food ${id} is ${this.deletedIds.has(id) ? 'unexpected' : 'missing'}`);
  }

  private listFieldViolations(entity: Fields & { id: string }): string[] {
    const writes = [...this.lastWritesByDevice.values()].map((byId) => byId.get(entity.id) ?? {});
    return [...new Set(writes.flatMap(Object.keys))]
      .filter((field) => !writes.some((write) => write[field] === entity[field]))
      .map((field) => `${field} of ${entity.id} is ${entity[field]}: ${JSON.stringify(writes)}`);
  }
}

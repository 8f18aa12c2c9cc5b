/** What a user can do in the app, given what the device shows. */
import type { Food, Nutrients } from '../../src/api/types';
import type { LocalMeal } from '../../src/store/mealQueries';
import type { Undo } from '../../src/store/syncStore';
import type { App } from '../../src/testing/testDevice';
import { formatLocalDate, shiftLocalDate } from '../../src/utils/dates';
import type { ExpectedState } from './expectedState';
import type { Random } from './random';

const SLOTS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
const FOOD_NAMES = ['banana', '2 slices of ham', 'butter', 'xqzvw'];
/** They give a ready meal, a follow-up question or a failure. */
const DESCRIPTIONS = ['two eggs and toast', '200 g rice and an apple', 'pasta', 'pizza', 'xqzvw'];

type Action = () => Promise<void>;

export class UserActions {
  constructor(
    private readonly app: App,
    private readonly deviceName: string,
    private readonly random: Random,
    private readonly expectedState: ExpectedState,
  ) {}

  /** Resolves to the action's name. */
  async performRandomAction(): Promise<string> {
    const meals = await this.app.readMeals({});
    const weights = await this.app.readWeights();
    const actions = {
      ...this.listCreations(meals.length < 2 || this.random.drawBoolean(40)),
      ...(meals.length > 0 && this.listMealActions(this.random.pickItem(meals))),
      ...(weights.length > 0 && this.listWeightActions(this.random.pickItem(weights).id)),
    };
    const [name, action] = this.random.pickItem(Object.entries(actions));
    await action();
    return name;
  }

  /** A refused creation is entered manually, so that the meal must still reach the server. */
  async resolveRejection(mealId: string): Promise<void> {
    const entry = await this.app.findRejectedChange(mealId);
    if (entry?.operation.type !== 'createMeal') return this.app.discardRejectedChange(mealId);
    await this.app.enterMealManually(mealId, { name: 'Soup', nutrients: this.drawNutrients() });
  }

  private listCreations(includesMeals: boolean): Record<string, Action> {
    const { app, random } = this;
    const id = app.createId();
    const placement = { id, localDate: this.drawDate(), slot: random.pickItem(SLOTS) };
    const manualValues = { name: this.drawName(), nutrients: this.drawNutrients() };
    const create = (submit: Action) => async () => {
      this.expectedState.recordCreation(id);
      // Some forms are submitted twice.
      await Promise.all([submit(), random.drawBoolean(20) && submit()]);
    };
    const logText = create(() =>
      app.logDraft({ ...placement, source: 'text', text: random.pickItem(DESCRIPTIONS) }),
    );
    const logPhoto = create(() => app.logDraft({ ...placement, source: 'photo', photoUri: 'a' }));
    return {
      addWeight: create(() => app.addWeight({ id, date: placement.localDate, weightKg: 70 })),
      ...(includesMeals && {
        logText,
        logTextOrPhoto: random.drawBoolean(25) ? logPhoto : logText,
        logManualMeal: create(() => app.logManualMeal(id, placement, manualValues)),
      }),
    };
  }

  private listWeightActions(id: string): Record<string, Action> {
    const values = { date: this.drawDate(), weightKg: this.random.drawInteger(400, 1500) / 10 };
    return {
      updateWeight: () => this.writeFields(id, values, () => this.app.updateWeight(id, values)),
      deleteWeight: async () => this.keepOrUndoDeletion(id, await this.app.deleteWeight(id)),
    };
  }

  private listMealActions(meal: LocalMeal): Record<string, Action> {
    const { app, random } = this;
    const fields = random.pickItem([
      { slot: random.pickItem(SLOTS) },
      { localDate: this.drawDate() },
      { hiddenFromCircle: random.drawBoolean() },
    ]);
    return {
      updateMeal: () => this.writeFields(meal.id, fields, () => app.updateMeal(meal.id, fields)),
      deleteMeal: async () => this.keepOrUndoDeletion(meal.id, await app.deleteMeal(meal.id)),
      ...(meal.rejectionCode === null
        ? this.listActionsForStatus(meal)
        : {
            retryRejection: () => app.retryRejectedChange(meal.id),
            resolveRejection: () => this.resolveRejection(meal.id),
          }),
    };
  }

  private listActionsForStatus(meal: LocalMeal): Record<string, Action> {
    const { app, random } = this;
    const describeMeal = (): Promise<void> => {
      this.expectedState.recordFoodReplacement(meal.id);
      return app.describeMeal(meal.id, random.pickItem(DESCRIPTIONS));
    };
    const enterMealManually = (): Promise<void> => {
      const values = { name: this.drawName(), nutrients: this.drawNutrients() };
      this.expectedState.recordFoodReplacement(meal.id);
      this.expectedState.recordWrite(this.deviceName, meal.id, { name: values.name });
      return app.enterMealManually(meal.id, values);
    };
    switch (meal.status) {
      case 'estimating':
        return {};
      case 'needsQuestion':
        return {
          answerQuestion: () => app.answerQuestion(meal.id, meal.questionOptions?.[0] ?? null),
          answerUnsure: () => app.answerQuestion(meal.id, null),
        };
      case 'failed':
        return { retryMeal: () => app.retryMeal(meal.id), describeMeal, enterMealManually };
      case 'ready':
        return {
          describeMeal,
          ...this.listReadyMealActions(meal),
          ...(meal.foods.length > 0 && this.listFoodActions(meal, random.pickItem(meal.foods))),
        };
    }
  }

  private listReadyMealActions({ id, foods }: LocalMeal): Record<string, Action> {
    const { app, random, expectedState } = this;
    const name = this.drawName();
    return {
      renameMeal: () => this.writeFields(id, { name }, () => app.updateMeal(id, { name })),
      acceptMeal: () => app.updateMeal(id, { accepted: true }),
      scaleMeal: () => {
        expectedState.recordFoodScaling(id);
        return app.updateMeal(id, { portionFactor: random.pickItem([0.5, 1, 1.5, 2]) });
      },
      addEstimatedFood: () => app.addFood(id, { name: random.pickItem(FOOD_NAMES) }),
      addTypedFood: async () => {
        await app.addFood(id, { name, nutrients: this.drawNutrients() });
        const meal = (await app.readMeals({})).find((candidate) => candidate.id === id);
        const food = meal?.foods.find((candidate) => candidate.name === name);
        if (food) expectedState.recordFood(food.id, id);
      },
      ...(foods.length > 0 && {
        copyMeal: async () =>
          expectedState.recordCreation(await app.copyMeal({ name, foods }, { slot: 'snack' })),
      }),
    };
  }

  private listFoodActions(meal: LocalMeal, food: Food): Record<string, Action> {
    const { app, random, expectedState } = this;
    const amount = random.drawInteger(1, 12) / 4;
    const unit = random.pickItem([food, ...food.units]).unit;
    const updateFood = (body: Parameters<App['updateFood']>[2]): Promise<void> =>
      app.updateFood(meal.id, food.id, body);
    return {
      changeAmount: () => this.writeFields(food.id, { amount }, () => updateFood({ amount })),
      changeUnit: () => {
        expectedState.recordFoodScaling(meal.id);
        return updateFood({ amount, unit });
      },
      renameFood: () => {
        expectedState.recordFoodScaling(meal.id);
        return updateFood({ name: random.pickItem(FOOD_NAMES) });
      },
      typeNutrients: () => updateFood({ nutrients: this.drawNutrients() }),
      removeFood: () => {
        expectedState.recordFood(food.id, meal.id);
        expectedState.recordDeletion(food.id);
        return app.removeFood(meal.id, food.id);
      },
    };
  }

  private writeFields(id: string, fields: Record<string, unknown>, submit: Action): Promise<void> {
    this.expectedState.recordWrite(this.deviceName, id, fields);
    return submit();
  }

  private async keepOrUndoDeletion(id: string, undo: Undo): Promise<void> {
    if (this.random.drawBoolean(40)) await undo();
    else this.expectedState.recordDeletion(id);
  }

  private drawDate(): string {
    return shiftLocalDate(formatLocalDate(new Date()), -this.random.drawInteger(0, 2));
  }

  private drawName(): string {
    return `Dish ${this.random.drawInteger(1, 1_000_000)}`;
  }

  private drawNutrients(): Nutrients {
    const kcal = this.random.drawInteger(0, 9000) / 10;
    return { kcal, proteinG: 10, carbsG: 20.5, fatG: 3, fiberG: 0 };
  }
}

import * as foodsApi from '../api/foods';
import * as mealsApi from '../api/meals';
import { uploadPhoto } from '../api/media';
import * as profileApi from '../api/profile';
import type { Meal, Profile, WeightEntry } from '../api/types';
import * as weightsApi from '../api/weights';
import { saveDocument } from '../database/documents';
import { mealTable } from '../database/meals';
import { findPhotoKey } from '../database/operations';
import type { OutboxEntry } from '../database/outbox';
import type { SqlConnection } from '../database/types';
import { weightTable } from '../database/weights';
import { getServices } from '../services/registry';

type SaveResponse = (sql: SqlConnection) => Promise<void>;

/** Makes the entry's API call and returns the function that stores the response. */
export async function sendOperation({ entityId, operation }: OutboxEntry): Promise<SaveResponse> {
  switch (operation.type) {
    case 'createMeal':
      await uploadLocalPhoto(findPhotoKey(operation));
      return saveMeal(await mealsApi.createMeal(operation.body));
    case 'updateMeal':
      return saveMeal(await mealsApi.updateMeal(entityId, operation.body));
    case 'answerQuestion':
      return saveMeal(await mealsApi.answerQuestion(entityId, operation.body));
    case 'retryMeal':
      return saveMeal(await mealsApi.retryMeal(entityId));
    case 'describeMeal':
      return saveMeal(await mealsApi.describeMeal(entityId, operation.body));
    case 'enterMealManually':
      return saveMeal(await mealsApi.enterMealManually(entityId, operation.body));
    case 'addFood':
      return saveMeal(await foodsApi.addFood(entityId, operation.body));
    case 'updateFood':
      return saveMeal(await foodsApi.updateFood(operation.foodId, operation.body));
    case 'removeFood':
      return saveMeal(await foodsApi.removeFood(operation.foodId));
    case 'deleteMeal':
      await mealsApi.deleteMeal(entityId);
      return (sql) => mealTable.delete(sql, [entityId]);
    case 'createWeight':
      return saveWeight(await weightsApi.createWeight(operation.body));
    case 'updateWeight':
      return saveWeight(await weightsApi.updateWeight(entityId, operation.body));
    case 'deleteWeight':
      await weightsApi.deleteWeight(entityId);
      return (sql) => weightTable.delete(sql, [entityId]);
    case 'updateProfile':
      return saveProfile(await profileApi.updateProfile(operation.body));
    case 'clearCorrections':
      return saveProfile(await profileApi.clearCorrections());
  }
}

/** If the file is gone, the server refuses the meal with `unknown_photo`, which the user sees. */
async function uploadLocalPhoto(photoKey: string | null): Promise<void> {
  const { photoFiles } = getServices();
  if (photoKey !== null && photoFiles.findUri(photoKey) !== null) {
    await uploadPhoto(photoKey, await photoFiles.createUploadPart(photoKey));
  }
}

function saveMeal(meal: Meal): SaveResponse {
  return (sql) => mealTable.save(sql, [meal]);
}

function saveWeight(weight: WeightEntry): SaveResponse {
  return (sql) => weightTable.save(sql, [weight]);
}

function saveProfile(profile: Profile): SaveResponse {
  return (sql) => saveDocument(sql, 'profile', profile);
}

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Questionnaire'][]>} Every version, newest first. */
export async function listQuestionnaires(client, restaurantId) {
  const { data } = await client.get(`/manager/restaurants/${restaurantId}/questionnaires`);
  return data.items;
}

/**
 * @param {Schemas['Question'][]} questions
 * @returns {Promise<Schemas['Questionnaire']>} The next version, which is not active yet.
 */
export async function createQuestionnaire(client, restaurantId, questions) {
  const path = `/manager/restaurants/${restaurantId}/questionnaires`;
  const { data } = await client.post(path, { questions });
  return data;
}

/** @returns {Promise<Schemas['Questionnaire']>} */
export async function activateQuestionnaire(client, questionnaireId) {
  const { data } = await client.post(`/manager/questionnaires/${questionnaireId}/activate`);
  return data;
}

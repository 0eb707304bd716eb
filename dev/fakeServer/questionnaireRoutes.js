import { buildQuestionnaire } from './builders';

/** Adds the restaurant's next version. It is active once it is the restaurant's `questionnaire`. */
export function addQuestionnaireVersion(database, restaurant, questions) {
  const questionnaire = buildQuestionnaire({
    version: restaurant.questionnaireVersions.length + 1,
    questions,
    createdAt: database.getTimestamp(),
  });
  restaurant.questionnaireVersions.unshift(questionnaire);
  return questionnaire;
}

export function addQuestionnaireRoutes(router, database) {
  router.get('/manager/restaurants/:id/questionnaires', ({ params }, response) => {
    const { questionnaire, questionnaireVersions } = database.findRestaurant(params.id);
    const addStatus = (version) => ({ ...version, active: version === questionnaire });
    response.json({ items: questionnaireVersions.map(addStatus) });
  });

  router.post('/manager/restaurants/:id/questionnaires', ({ body, params }, response) => {
    const restaurant = database.findRestaurant(params.id);
    const questionnaire = addQuestionnaireVersion(database, restaurant, body.questions);
    response.status(201).json({ ...questionnaire, active: false });
  });

  router.post('/manager/questionnaires/:id/activate', ({ params }, response) => {
    const findVersion = ({ questionnaireVersions }) =>
      questionnaireVersions.find(({ id }) => id === params.id);
    const restaurant = database.restaurants.find(findVersion);
    restaurant.questionnaire = findVersion(restaurant);
    response.json({ ...restaurant.questionnaire, active: true });
  });
}

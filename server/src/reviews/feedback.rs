//! Sums a period's reviews up for the manager.

use std::collections::{HashMap, HashSet};

use axum::Json;
use axum::extract::State;
use chrono::{DateTime, Utc};
use sea_orm::{DerivePartialModel, Order, QuerySelect};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::answers::list_allowed_answers;
use super::inbox::InboxFilter;
use super::queries::NEWEST_FIRST_COLUMNS;
use crate::auth::Manager;
use crate::entities::questionnaire::{self, Question, QuestionType};
use crate::entities::restaurant::RatingDistribution;
use crate::entities::review::{self, Answer, Answers};
use crate::error::ApiResult;
use crate::extract::{PathId, ValidQuery};
use crate::pagination::Keyset;
use crate::questionnaires::select_published_versions;
use crate::state::SharedState;

/// The number of reviews held in memory at once.
const BATCH_SIZE: u64 = 1_000;
const TEXT_MAX_COUNT: usize = 20;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Feedback {
    #[schema(required)]
    rating_avg: Option<f64>,
    rating_count: i32,
    rating_distribution: RatingDistribution,
    /// The active version's questions, then those of other versions that have answers.
    questions: Vec<QuestionResult>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct QuestionResult {
    question: Question,
    /// The versions that hold this question unchanged, in ascending order.
    versions: Vec<i32>,
    answer_count: i32,
    /// The mean of a stars question.
    #[schema(required)]
    average: Option<f64>,
    /// Every allowed value with its count; empty for a text question.
    counts: Vec<AnswerCount>,
    /// The newest 20 answers to a text question.
    texts: Vec<TextAnswer>,
}

#[derive(Serialize, ToSchema)]
struct AnswerCount {
    value: Answer,
    count: i32,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TextAnswer {
    text: String,
    created_at: DateTime<Utc>,
}

impl QuestionResult {
    fn new(question: Question) -> Self {
        let values = list_allowed_answers(&question).into_iter();
        Self {
            question,
            versions: Vec::new(),
            answer_count: 0,
            average: None,
            counts: values
                .map(|value| AnswerCount { value, count: 0 })
                .collect(),
            texts: Vec::new(),
        }
    }

    fn add_answer(&mut self, answer: &Answer, created_at: DateTime<Utc>) {
        self.answer_count += 1;
        if let Some(entry) = self.counts.iter_mut().find(|entry| entry.value == *answer) {
            entry.count += 1;
        }
        if let (QuestionType::Text, Answer::Text(text)) = (self.question.question_type, answer)
            && self.texts.len() < TEXT_MAX_COUNT
        {
            let text = text.clone();
            self.texts.push(TextAnswer { text, created_at });
        }
    }

    fn complete_result(mut self) -> Self {
        let mut distribution = RatingDistribution::default();
        for entry in &self.counts {
            if let Answer::Stars(stars) = entry.value {
                distribution.add_ratings(stars, entry.count);
            }
        }
        self.average = distribution.get_average();
        self.versions.sort_unstable();
        self
    }
}

/// Only columns of the index `reviews_by_restaurant`, so that no table row is read.
#[derive(DerivePartialModel)]
#[sea_orm(entity = "review::Entity")]
struct CountedReview {
    id: Uuid,
    created_at: DateTime<Utc>,
    stars: i32,
    questionnaire_id: Option<Uuid>,
    answers: Answers,
}

#[derive(Default)]
struct FeedbackBuilder {
    distribution: RatingDistribution,
    results: Vec<QuestionResult>,
    /// For each questionnaire id, the indexes of its questions in `results`.
    result_indexes: HashMap<Uuid, Vec<usize>>,
    active_indexes: HashSet<usize>,
}

impl FeedbackBuilder {
    fn new(mut versions: Vec<questionnaire::Model>) -> Self {
        versions.sort_by_key(|version| !version.active);
        let mut builder = Self::default();
        for version in versions {
            for question in version.questions.0 {
                let index = builder.find_or_add_result(question);
                builder.results[index].versions.push(version.version);
                builder
                    .result_indexes
                    .entry(version.id)
                    .or_default()
                    .push(index);
                if version.active {
                    builder.active_indexes.insert(index);
                }
            }
        }
        builder
    }

    fn find_or_add_result(&mut self, question: Question) -> usize {
        let index = self
            .results
            .iter()
            .position(|result| result.question == question);
        index.unwrap_or_else(|| {
            self.results.push(QuestionResult::new(question));
            self.results.len() - 1
        })
    }

    /// Reviews must be added newest first.
    fn add_review(&mut self, review: &CountedReview) {
        self.distribution.add_ratings(review.stars, 1);
        let indexes = review
            .questionnaire_id
            .and_then(|id| self.result_indexes.get(&id));
        for &index in indexes.into_iter().flatten() {
            let result = &mut self.results[index];
            if let Some(answer) = review.answers.0.get(&result.question.id) {
                result.add_answer(answer, review.created_at);
            }
        }
    }

    fn build_feedback(self) -> Feedback {
        let results = self.results.into_iter().enumerate();
        Feedback {
            rating_avg: self.distribution.get_average(),
            rating_count: self.distribution.count_ratings(),
            rating_distribution: self.distribution,
            questions: results
                .filter(|(index, result)| {
                    result.answer_count > 0 || self.active_indexes.contains(index)
                })
                .map(|(_, result)| result.complete_result())
                .collect(),
        }
    }
}

/// Returns the rating and the results per question of a period, without hidden reviews.
#[utoipa::path(
    get,
    path = "/manager/restaurants/{id}/feedback",
    tag = "manager",
    security(("session" = [])),
    params(("id" = Uuid, Path), InboxFilter),
    responses((status = OK, body = Feedback)),
)]
pub async fn get_feedback(
    State(state): State<SharedState>,
    Manager(manager): Manager,
    PathId(id): PathId,
    ValidQuery(filter): ValidQuery<InboxFilter>,
) -> ApiResult<Json<Feedback>> {
    let snapshot = state.database.begin_read().await?;
    let query = filter
        .select_reviews(&snapshot, manager.id, id, state.clock.now())
        .await?;
    let mut builder = FeedbackBuilder::new(select_published_versions(id).all(&snapshot).await?);
    let keyset = Keyset::new(
        NEWEST_FIRST_COLUMNS,
        Order::Desc,
        |review: &CountedReview| (review.created_at, review.id),
    );
    let mut last_key = None;
    loop {
        let batch_query = keyset.select_after(query.clone(), last_key);
        let reviews = batch_query
            .limit(BATCH_SIZE)
            .into_partial_model()
            .all(&snapshot)
            .await?;
        let Some(last_review) = reviews.last() else {
            return Ok(Json(builder.build_feedback()));
        };
        last_key = Some(keyset.get_sort_key(last_review));
        for review in &reviews {
            builder.add_review(review);
        }
    }
}

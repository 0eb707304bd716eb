//! Checks a review's answers against its questions.

use std::collections::BTreeMap;

use super::rating::STARS_MAX;
use crate::entities::questionnaire::{DisplayCondition, Question, QuestionType};
use crate::entities::review::{Answer, Answers};
use crate::error::ApiResult;
use crate::limits::TEXT_ANSWER_MAX_LENGTH;
use crate::validation::{FieldError, Violation, ensure_no_errors};

const LOW_RATING_MAX_STARS: i32 = 3;

/// Answers by question id, where `null` stands for no answer.
pub type SubmittedAnswers = BTreeMap<String, Option<Answer>>;

/// Returns the answers to store: trimmed, without blanks, and only to questions shown for `stars`.
pub fn validate_answers(
    questions: &[Question],
    stars: i32,
    mut submitted: SubmittedAnswers,
) -> ApiResult<Answers> {
    let mut answers = BTreeMap::new();
    let mut errors = Vec::new();
    let mut add_error =
        |id: &str, violation| errors.push(FieldError::new(format!("answers.{id}"), violation));
    for question in questions {
        let answer = submitted.remove(&question.id).flatten();
        if !is_question_shown(question, stars) {
            continue;
        }
        match answer.and_then(trim_answer) {
            Some(answer) => {
                if let Some(violation) = find_violation(question, &answer) {
                    add_error(&question.id, violation);
                }
                answers.insert(question.id.clone(), answer);
            }
            None if question.required => add_error(&question.id, Violation::Required),
            None => {}
        }
    }
    for unknown_id in submitted.keys() {
        add_error(unknown_id, Violation::Unknown);
    }
    ensure_no_errors(errors)?;
    Ok(Answers(answers))
}

fn is_question_shown(question: &Question, stars: i32) -> bool {
    match question.display_condition {
        DisplayCondition::Always => true,
        DisplayCondition::LowRating => stars <= LOW_RATING_MAX_STARS,
        DisplayCondition::HighRating => stars > LOW_RATING_MAX_STARS,
    }
}

fn trim_answer(answer: Answer) -> Option<Answer> {
    match answer {
        Answer::Text(text) if text.trim().is_empty() => None,
        Answer::Text(text) => Some(Answer::Text(text.trim().to_owned())),
        _ => Some(answer),
    }
}

fn find_violation(question: &Question, answer: &Answer) -> Option<Violation> {
    match (question.question_type, answer) {
        (QuestionType::Text, Answer::Text(text)) => {
            let limit = TEXT_ANSWER_MAX_LENGTH;
            (text.chars().count() > limit).then_some(Violation::TooLong { limit })
        }
        _ if list_allowed_answers(question).contains(answer) => None,
        (QuestionType::Choice, Answer::Text(_)) => Some(Violation::Unknown),
        _ => Some(Violation::Invalid),
    }
}

/// Returns the values that an answer may take, in display order; none for a text question.
pub fn list_allowed_answers(question: &Question) -> Vec<Answer> {
    match question.question_type {
        QuestionType::Stars => (1..=STARS_MAX as i32).map(Answer::Stars).collect(),
        QuestionType::YesNo => vec![Answer::YesNo(true), Answer::YesNo(false)],
        QuestionType::Choice => {
            let options = question.options.iter().flatten();
            options.cloned().map(Answer::Text).collect()
        }
        QuestionType::Text => Vec::new(),
    }
}

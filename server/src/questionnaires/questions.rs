//! The rules for the questions of a new version.

use garde::{Path, Report, Validate};
use serde::{Deserialize, Deserializer};
use utoipa::ToSchema;

use crate::entities::questionnaire::{Question, QuestionType};
use crate::language::Translations;
use crate::limits::{
    CHOICE_OPTION_MAX_COUNT, CHOICE_OPTION_MAX_LENGTH, CHOICE_OPTION_MIN_COUNT, PROMPT_MAX_LENGTH,
    QUESTION_ID_MAX_LENGTH, QUESTION_MAX_COUNT,
};
use crate::validation::{Violation, check_count, check_length, report_failure};

#[derive(Deserialize, ToSchema)]
pub struct QuestionnaireRequest {
    /// The client chooses the ids. With no questions, diners give only stars and a comment.
    #[serde(deserialize_with = "normalize_questions")]
    pub questions: Vec<Question>,
}

/// Trims the options of choice questions, and drops those of every other type.
fn normalize_questions<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Vec<Question>, D::Error> {
    let mut questions = Vec::<Question>::deserialize(deserializer)?;
    for question in &mut questions {
        if question.question_type == QuestionType::Choice {
            for option in question.options.get_or_insert_default() {
                *option = option.trim().to_owned();
            }
        } else {
            question.options = None;
            question.option_labels = None;
        }
    }
    Ok(questions)
}

impl Validate for QuestionnaireRequest {
    type Context = ();

    fn validate_into(&self, (): &(), parent: &mut dyn FnMut() -> Path, report: &mut Report) {
        let list_path = parent().join("questions");
        let count_result = check_count(0, QUESTION_MAX_COUNT)(&self.questions, &());
        report_failure(report, list_path.clone(), count_result);

        let ids: Vec<String> = self
            .questions
            .iter()
            .map(|question| question.id.clone())
            .collect();
        for (index, question) in self.questions.iter().enumerate().take(QUESTION_MAX_COUNT) {
            let path = list_path.join(index);
            let id_result = check_unique_text(&ids, index, QUESTION_ID_MAX_LENGTH);
            report_failure(report, path.join("id"), id_result);
            report_failure(report, path.join("prompt"), check_prompt(&question.prompt));
            validate_options(question, &path, report);
        }
    }
}

fn validate_options(question: &Question, path: &Path, report: &mut Report) {
    let Some(options) = &question.options else {
        return;
    };
    if let Err(error) = check_count(CHOICE_OPTION_MIN_COUNT, CHOICE_OPTION_MAX_COUNT)(options, &())
    {
        return report.append(path.join("options"), error);
    }
    for index in 0..options.len() {
        let result = check_unique_text(options, index, CHOICE_OPTION_MAX_LENGTH);
        report_failure(report, path.join("options").join(index), result);
    }

    let Some(labels) = &question.option_labels else {
        return;
    };
    if labels.len() != options.len() {
        return report.append(path.join("optionLabels"), Violation::Invalid.into());
    }
    for (index, label) in labels.iter().enumerate() {
        let result = check_translation_lengths(label, CHOICE_OPTION_MAX_LENGTH);
        report_failure(report, path.join("optionLabels").join(index), result);
    }
}

/// Checks the length of `texts[index]`, and that no earlier entry equals it.
fn check_unique_text(texts: &[String], index: usize, max_length: usize) -> garde::Result {
    check_length(1, max_length)(&texts[index], &())?;
    if texts[..index].contains(&texts[index]) {
        return Err(Violation::Duplicate.into());
    }
    Ok(())
}

fn check_prompt(prompt: &Translations) -> garde::Result {
    if *prompt == Translations::default() {
        return Err(Violation::Required.into());
    }
    check_translation_lengths(prompt, PROMPT_MAX_LENGTH)
}

fn check_translation_lengths(translations: &Translations, max_length: usize) -> garde::Result {
    let Translations { kaa, uz, ru, en } = translations;
    [kaa, uz, ru, en]
        .into_iter()
        .flatten()
        .try_for_each(|text| check_length(0, max_length)(text, &()))
}

use std::collections::HashSet;

use axum::extract::State;
use axum::response::Response;
use rust_xlsxwriter::{ExcelDateTime, Format, Worksheet, XlsxError};
use uuid::Uuid;

use super::ExportQuery;
use super::workbook::{XLSX_CONTENT_TYPE, build_xlsx_response, write_header, write_text};
use crate::auth::Manager;
use crate::clock::TASHKENT_OFFSET;
use crate::entities::questionnaire::{self, Question};
use crate::entities::review::{self, Answer};
use crate::error::ApiResult;
use crate::extract::{PathId, ValidQuery};
use crate::language::Language;
use crate::questionnaires::select_published_versions;
use crate::reviews::inbox::InboxFilter;
use crate::reviews::queries::build_newest_first_keyset;
use crate::state::SharedState;

const REVIEW_COLUMN_WIDTHS: [u8; 4] = [18, 10, 12, 56];
const QUESTION_COLUMN_WIDTH: u8 = 28;

fn get_column_titles(language: Language) -> [&'static str; 4] {
    match language {
        Language::Kaa => ["Sáne", "Reyting", "Stol", "Pikir"],
        Language::Uz => ["Sana", "Reyting", "Stol", "Izoh"],
        Language::Ru => ["Дата", "Оценка", "Стол", "Комментарий"],
        Language::En => ["Date", "Stars", "Table", "Comment"],
    }
}

fn get_yes_no_label(answer: bool, language: Language) -> &'static str {
    let (yes, no) = match language {
        Language::Kaa => ("Awa", "Yaq"),
        Language::Uz => ("Ha", "Yoʻq"),
        Language::Ru => ("Да", "Нет"),
        Language::En => ("Yes", "No"),
    };
    if answer { yes } else { no }
}

/// Returns a period's reviews, newest first and in Tashkent time, with one column per question.
#[utoipa::path(
    get,
    path = "/manager/restaurants/{id}/reviews/export",
    tag = "manager",
    security(("session" = [])),
    params(("id" = Uuid, Path), InboxFilter, ExportQuery),
    responses((status = OK, content_type = XLSX_CONTENT_TYPE)),
)]
pub(super) async fn export_reviews(
    State(state): State<SharedState>,
    Manager(manager): Manager,
    PathId(id): PathId,
    ValidQuery(filter): ValidQuery<InboxFilter>,
    ValidQuery(query): ValidQuery<ExportQuery>,
) -> ApiResult<Response> {
    let snapshot = state.database.begin_read().await?;
    let review_query = filter
        .select_reviews(&snapshot, manager.id, id, state.clock.now())
        .await?;
    let reviews = build_newest_first_keyset()
        .select_after(review_query, None)
        .all(&snapshot)
        .await?;
    let mut versions = select_published_versions(id).all(&snapshot).await?;
    snapshot.commit().await?;

    let answered_ids: HashSet<Uuid> = reviews
        .iter()
        .filter_map(|review| review.questionnaire_id)
        .collect();
    versions.retain(|version| version.active || answered_ids.contains(&version.id));
    versions.sort_by_key(|version| !version.active);
    let language = query.language.unwrap_or(manager.language);
    build_xlsx_response(&state, "feedback.xlsx", move |sheet| {
        write_reviews(sheet, &reviews, &list_question_columns(versions), language)
    })
    .await
}

struct QuestionColumn {
    question: Question,
    /// The versions that hold the question unchanged.
    questionnaire_ids: Vec<Uuid>,
}

impl QuestionColumn {
    fn find_answer<'a>(&self, review: &'a review::Model) -> Option<&'a Answer> {
        let was_asked = self.questionnaire_ids.contains(&review.questionnaire_id?);
        review
            .answers
            .0
            .get(&self.question.id)
            .filter(|_| was_asked)
    }

    fn find_option_label(&self, option: &str, language: Language) -> Option<&str> {
        let options = self.question.options.as_ref()?;
        let index = options.iter().position(|entry| entry == option)?;
        self.question
            .option_labels
            .as_ref()?
            .get(index)?
            .get_text(language)
    }
}

fn list_question_columns(versions: Vec<questionnaire::Model>) -> Vec<QuestionColumn> {
    let mut columns: Vec<QuestionColumn> = Vec::new();
    for version in versions {
        for question in version.questions.0 {
            match columns
                .iter_mut()
                .find(|column| column.question == question)
            {
                Some(column) => column.questionnaire_ids.push(version.id),
                None => columns.push(QuestionColumn {
                    question,
                    questionnaire_ids: vec![version.id],
                }),
            }
        }
    }
    columns
}

fn write_reviews(
    sheet: &mut Worksheet,
    reviews: &[review::Model],
    columns: &[QuestionColumn],
    language: Language,
) -> Result<(), XlsxError> {
    let review_titles = get_column_titles(language)
        .into_iter()
        .zip(REVIEW_COLUMN_WIDTHS);
    let question_titles = columns.iter().map(|column| {
        let prompt = column.question.prompt.get_text(language);
        (prompt.unwrap_or_default(), QUESTION_COLUMN_WIDTH)
    });
    write_header(sheet, review_titles.chain(question_titles))?;

    let date_format = Format::new().set_num_format("yyyy-mm-dd hh:mm");
    let offset_seconds = i64::from(TASHKENT_OFFSET.local_minus_utc());
    for (row_index, review) in (1..).zip(reviews) {
        let date = ExcelDateTime::from_timestamp(review.created_at.timestamp() + offset_seconds)?;
        sheet.write_datetime_with_format(row_index, 0, date, &date_format)?;
        sheet.write(row_index, 1, review.stars)?;
        write_text(sheet, row_index, 2, review.table_label.as_deref())?;
        write_text(sheet, row_index, 3, review.comment.as_deref())?;
        for (column_index, column) in (REVIEW_COLUMN_WIDTHS.len() as u16..).zip(columns) {
            match column.find_answer(review) {
                Some(Answer::Stars(stars)) => {
                    sheet.write(row_index, column_index, *stars)?;
                }
                Some(Answer::YesNo(answer)) => {
                    sheet.write(row_index, column_index, get_yes_no_label(*answer, language))?;
                }
                Some(Answer::Text(text)) => {
                    let label = column.find_option_label(text, language);
                    write_text(sheet, row_index, column_index, label.or(Some(text)))?;
                }
                None => {}
            }
        }
    }
    Ok(())
}

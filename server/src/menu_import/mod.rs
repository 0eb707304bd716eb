//! Menu import from XLSX and CSV. See docs/menu-import.md.
//!
//! `file` reads cells, `header` finds the columns, `entries` and `values` parse the rows,
//! `matching` pairs them with stored items, and `plan` previews and writes the changes.

mod entries;
mod file;
mod header;
mod matching;
mod number;
mod plan;
mod price;
mod row_error;
mod values;
mod vocabulary;
mod weight;

use axum::Json;
use axum::extract::State;
use garde::Validate;
use serde::{Deserialize, Deserializer, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;

use self::entries::read_entries;
use self::file::read_sheets;
use self::plan::{ImportPlan, ImportedSection};
use self::row_error::RowError;
use crate::auth::Manager;
use crate::error::ApiResult;
use crate::extract::{PathId, RawBody, ValidQuery};
use crate::language::Language;
use crate::limits::MENU_FILE_MAX_BYTES;
use crate::menus::load_menu;
use crate::restaurants::mutations::commit_menu_change;
use crate::restaurants::queries::find_owned_restaurant;
use crate::router::ApiRouter;
use crate::state::SharedState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(import_menu))
}

#[derive(Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
#[into_params(parameter_in = Query)]
struct ImportOptions {
    /// Only previews the result.
    #[serde(default, deserialize_with = "parse_flag")]
    dry_run: bool,
    /// Imports the valid rows of a file that also has invalid ones.
    #[serde(default, deserialize_with = "parse_flag")]
    skip_invalid_rows: bool,
}

/// For `deserialize_with`: a query parameter without a value is `true`.
fn parse_flag<'de, D: Deserializer<'de>>(deserializer: D) -> Result<bool, D::Error> {
    match String::deserialize(deserializer)?.as_str() {
        "" => Ok(true),
        value => value.parse().map_err(serde::de::Error::custom),
    }
}

#[derive(Serialize, ToSchema)]
struct MenuImport {
    /// The sections that the file has valid rows for, in menu order.
    sections: Vec<ImportedSection>,
    errors: Vec<RowError>,
    /// `false` for a dry run, and for a file with invalid rows without `skipInvalidRows`.
    applied: bool,
}

/// Adds and updates items from an XLSX or CSV file, in one transaction. It never deletes.
#[utoipa::path(
    post,
    path = "/manager/restaurants/{id}/menu/import",
    tag = "manager",
    security(("session" = [])),
    params(("id" = Uuid, Path), ImportOptions),
    request_body(description = "The XLSX or CSV file", content(("application/octet-stream"))),
    responses((status = OK, body = MenuImport)),
)]
async fn import_menu(
    State(state): State<SharedState>,
    Manager(manager): Manager,
    PathId(id): PathId,
    ValidQuery(options): ValidQuery<ImportOptions>,
    RawBody(bytes): RawBody<MENU_FILE_MAX_BYTES>,
) -> ApiResult<Json<MenuImport>> {
    find_owned_restaurant(&state.database.reader, manager.id, id).await?;
    let parse_file = move || read_entries(&read_sheets(&bytes)?);
    let entries = state.spreadsheet_workers.run_job(parse_file).await??;

    let transaction = if options.dry_run {
        state.database.begin_read().await?
    } else {
        state.database.begin_write().await?
    };
    let restaurant = find_owned_restaurant(&transaction, manager.id, id).await?;
    let menu = load_menu(&transaction, id).await?;
    let default_section_title = match manager.language {
        Language::Kaa | Language::Uz => "Menyu",
        Language::Ru => "Меню",
        Language::En => "Menu",
    };
    let plan = ImportPlan::new(id, &menu, &entries, default_section_title)?;

    let applied = !options.dry_run && (options.skip_invalid_rows || !plan.has_errors());
    if applied && plan.has_changes() {
        plan.write_changes(&transaction).await?;
        commit_menu_change(&state, transaction, &restaurant).await?;
    }
    let (sections, errors) = plan.into_preview();
    Ok(Json(MenuImport {
        sections,
        errors,
        applied,
    }))
}

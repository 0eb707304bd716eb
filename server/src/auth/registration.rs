//! Managers create their own accounts, with a mailed code.

use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;

use super::codes::{build_invalid_code_error, consume_code, issue_code, verify_code};
use super::credentials::{CodeConfirmation, CodeRequest};
use super::login::Session;
use super::sessions::create_session;
use super::users::{NewUser, find_user_by_email, insert_user};
use crate::entities::user::Role;
use crate::entities::verification_code::CodePurpose::Registration;
use crate::error::ApiResult;
use crate::extract::ValidJson;
use crate::mail::MailTemplate;
use crate::state::SharedState;

/// Mails a registration code.
///
/// An address that has an account gets a reminder instead. The response is the same.
#[utoipa::path(
    post,
    path = "/auth/register",
    tag = "accounts",
    request_body = CodeRequest,
    responses((status = ACCEPTED)),
)]
pub async fn request_registration(
    State(state): State<SharedState>,
    ValidJson(CodeRequest { email, language }): ValidJson<CodeRequest>,
) -> ApiResult<StatusCode> {
    // A code is issued in both cases, so that timing and rate limits do not reveal accounts.
    let code = issue_code(&state, &email, Registration, language).await?;
    let template = match find_user_by_email(&state.database.reader, &email).await? {
        Some(_) => MailTemplate::AccountExists,
        None => MailTemplate::RegistrationCode { code: &code },
    };
    let mail = template.build_mail(&email, language);
    state.mail_queue.enqueue_mail(mail);
    Ok(StatusCode::ACCEPTED)
}

/// Creates a manager's account and signs it in.
#[utoipa::path(
    post,
    path = "/auth/register/confirm",
    tag = "accounts",
    request_body = CodeConfirmation,
    responses((status = OK, body = Session)),
)]
pub async fn confirm_registration(
    State(state): State<SharedState>,
    ValidJson(request): ValidJson<CodeConfirmation>,
) -> ApiResult<Json<Session>> {
    let code = verify_code(&state, &request.email, Registration, request.code).await?;
    let new_user = NewUser {
        email: request.email,
        password_hash: state
            .password_hasher
            .hash_password(request.password)
            .await?,
        role: Role::Manager,
        language: code.language,
    };

    let now = state.clock.now();
    let transaction = state.database.begin_write().await?;
    consume_code(&transaction, &code).await?;
    let existing_user = find_user_by_email(&transaction, &new_user.email).await?;
    if existing_user.is_some() {
        return Err(build_invalid_code_error());
    }
    let user = insert_user(&transaction, new_user, now).await?;
    let token = create_session(&transaction, user.id, now).await?;
    transaction.commit().await?;
    Ok(Json(Session::new(token, user)))
}

//! Replacing a forgotten password, with a mailed code.

use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use sea_orm::ActiveValue::Set;
use sea_orm::{ActiveModelTrait, IntoActiveModel};

use super::codes::{build_invalid_code_error, consume_code, issue_code, verify_code};
use super::credentials::{CodeConfirmation, CodeRequest};
use super::login::Session;
use super::sessions::{create_session, delete_user_sessions};
use super::users::find_user_by_email;
use crate::client_address::ClientAddress;
use crate::entities::verification_code::CodePurpose::PasswordReset;
use crate::error::ApiResult;
use crate::events::Event;
use crate::extract::ValidJson;
use crate::mail::MailTemplate;
use crate::state::SharedState;

/// Mails a password reset code.
///
/// An address that has no account gets no mail. The response is the same.
#[utoipa::path(
    post,
    path = "/auth/reset",
    tag = "accounts",
    request_body = CodeRequest,
    responses((status = ACCEPTED)),
)]
pub async fn request_password_reset(
    State(state): State<SharedState>,
    ValidJson(CodeRequest { email, language }): ValidJson<CodeRequest>,
) -> ApiResult<StatusCode> {
    // A code is issued in both cases, so that timing and rate limits do not reveal accounts.
    let code = issue_code(&state, &email, PasswordReset, language).await?;
    if let Some(user) = find_user_by_email(&state.database.reader, &email).await? {
        let template = MailTemplate::PasswordResetCode { code: &code };
        let mail = template.build_mail(&user.email, language);
        state.mail_queue.enqueue_mail(mail);
    }
    Ok(StatusCode::ACCEPTED)
}

/// Sets a new password, revokes every session of the account and starts a new one.
#[utoipa::path(
    post,
    path = "/auth/reset/confirm",
    tag = "accounts",
    request_body = CodeConfirmation,
    responses((status = OK, body = Session)),
)]
pub async fn confirm_password_reset(
    State(state): State<SharedState>,
    client_address: ClientAddress,
    ValidJson(request): ValidJson<CodeConfirmation>,
) -> ApiResult<Json<Session>> {
    let code = verify_code(&state, &request.email, PasswordReset, request.code).await?;
    let password_hash = state
        .password_hasher
        .hash_password(request.password)
        .await?;

    let transaction = state.database.begin_write().await?;
    consume_code(&transaction, &code).await?;
    let mut user = find_user_by_email(&transaction, &request.email)
        .await?
        .ok_or_else(build_invalid_code_error)?
        .into_active_model();
    user.password_hash = Set(password_hash);
    user.language = Set(code.language);
    let user = user.update(&transaction).await?;
    delete_user_sessions(&transaction, user.id).await?;
    let token = create_session(&transaction, user.id, state.clock.now()).await?;
    transaction.commit().await?;

    state
        .events
        .publish_event(Event::SessionRevoked { user_id: user.id });
    let limiter = &state.rate_limits.failed_logins;
    limiter.reset_quota(&(request.email, client_address)).await;
    Ok(Json(Session::new(token, user)))
}

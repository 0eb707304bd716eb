use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::CurrentSession;
use super::credentials::deserialize_email;
use super::sessions::{create_session, delete_session};
use super::users::find_user_by_email;
use crate::client_address::ClientAddress;
use crate::entities::user::{self, Role};
use crate::error::{ApiError, ApiResult};
use crate::events::Event;
use crate::extract::ValidJson;
use crate::state::{AppState, SharedState};

#[derive(Deserialize, Validate, ToSchema)]
pub struct LoginRequest {
    #[serde(deserialize_with = "deserialize_email")]
    #[garde(email)]
    email: String,
    #[garde(skip)]
    password: String,
}

#[derive(Serialize, ToSchema)]
pub struct Session {
    /// The Bearer token. It expires after 30 days without use.
    token: String,
    user: SessionUser,
}

#[derive(Serialize, ToSchema)]
struct SessionUser {
    id: Uuid,
    email: String,
    role: Role,
}

impl Session {
    pub fn new(token: String, user: user::Model) -> Self {
        let user = SessionUser {
            id: user.id,
            email: user.email,
            role: user.role,
        };
        Self { token, user }
    }
}

/// Signs a manager or a curator in.
#[utoipa::path(
    post,
    path = "/auth/login",
    tag = "accounts",
    request_body = LoginRequest,
    responses((status = OK, body = Session)),
)]
pub async fn create_login(
    State(state): State<SharedState>,
    client_address: ClientAddress,
    ValidJson(request): ValidJson<LoginRequest>,
) -> ApiResult<Json<Session>> {
    let verified_user =
        verify_credentials(&state, client_address, &request.email, request.password)
            .await?
            .ok_or(ApiError::InvalidCredentials)?;

    let transaction = state.database.begin_write().await?;
    // A reset or a deletion can commit while bcrypt runs.
    let user = find_user_by_email(&transaction, &request.email)
        .await?
        .filter(|user| user.password_hash == verified_user.password_hash)
        .ok_or(ApiError::InvalidCredentials)?;
    let token = create_session(&transaction, user.id, state.clock.now()).await?;
    transaction.commit().await?;
    Ok(Json(Session::new(token, user)))
}

/// Revokes the request's session.
#[utoipa::path(
    post,
    path = "/auth/logout",
    tag = "accounts",
    security(("session" = [])),
    responses((status = NO_CONTENT)),
)]
pub async fn revoke_session(
    State(state): State<SharedState>,
    session: CurrentSession,
) -> ApiResult<StatusCode> {
    delete_session(&state.database.writer, &session.token).await?;
    let user_id = session.user.id;
    state
        .events
        .publish_event(Event::SessionRevoked { user_id });
    Ok(StatusCode::NO_CONTENT)
}

/// Returns the user whose credentials these are. A mismatch counts as a failed login.
pub async fn verify_credentials(
    state: &AppState,
    client_address: ClientAddress,
    email: &str,
    password: String,
) -> ApiResult<Option<user::Model>> {
    // The attempt is counted before the comparison, so that parallel guesses share the limit.
    let limiter = &state.rate_limits.failed_logins;
    let limiter_key = (email.to_owned(), client_address);
    limiter.consume_quota(limiter_key.clone()).await?;

    let user = find_user_by_email(&state.database.reader, email).await?;
    let password_hash = user.as_ref().map(|user| user.password_hash.clone());
    let hasher = &state.password_hasher;
    if !hasher.verify_password(password, password_hash).await? {
        return Ok(None);
    }
    limiter.reset_quota(&limiter_key).await;
    Ok(user)
}

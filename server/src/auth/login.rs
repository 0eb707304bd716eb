use axum::Json;
use axum::extract::State;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::credentials::deserialize_email;
use super::sessions::create_session;
use super::users::find_user_by_email;
use crate::entities::user::{self, Role};
use crate::error::{ApiError, ApiResult};
use crate::extract::ValidJson;
use crate::state::SharedState;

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
    ValidJson(request): ValidJson<LoginRequest>,
) -> ApiResult<Json<Session>> {
    let user = find_user_by_email(&state.database.reader, &request.email).await?;
    let password_hash = user.as_ref().map(|user| user.password_hash.clone());
    let is_correct = state
        .password_hasher
        .verify_password(request.password, password_hash)
        .await?;
    let user = user
        .filter(|_| is_correct)
        .ok_or(ApiError::InvalidCredentials)?;
    let token = create_session(&state.database.writer, user.id, state.clock.now()).await?;
    Ok(Json(Session::new(token, user)))
}

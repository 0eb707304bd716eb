//! A handler requires a role by taking it as an argument.

use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use axum_extra::headers::authorization::Bearer;
use axum_extra::headers::{Authorization, HeaderMapExt};

use super::sessions::authenticate_token;
use crate::entities::user::{self, Role};
use crate::error::{ApiError, ApiResult};
use crate::state::SharedState;

/// A session of either role.
pub struct CurrentSession {
    pub token: String,
    pub user: user::Model,
}

impl FromRequestParts<SharedState> for CurrentSession {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &SharedState) -> ApiResult<Self> {
        let authorization: Authorization<Bearer> =
            parts.headers.typed_get().ok_or(ApiError::Unauthorized)?;
        let token = authorization.token().to_owned();
        let user = authenticate_token(state, &token).await?;
        Ok(Self { token, user })
    }
}

pub struct Manager(pub user::Model);

impl FromRequestParts<SharedState> for Manager {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &SharedState) -> ApiResult<Self> {
        require_role(parts, state, Role::Manager).await.map(Self)
    }
}

pub struct Curator;

impl FromRequestParts<SharedState> for Curator {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &SharedState) -> ApiResult<Self> {
        require_role(parts, state, Role::Curator).await?;
        Ok(Self)
    }
}

async fn require_role(
    parts: &mut Parts,
    state: &SharedState,
    role: Role,
) -> ApiResult<user::Model> {
    let user = CurrentSession::from_request_parts(parts, state).await?.user;
    if user.role != role {
        return Err(ApiError::Forbidden);
    }
    Ok(user)
}

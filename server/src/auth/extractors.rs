//! A handler requires a role by taking it as an argument.

use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use axum_extra::headers::authorization::Bearer;
use axum_extra::headers::{Authorization, HeaderMapExt};

use super::sessions::authenticate_token;
use crate::entities::user::{self, Role};
use crate::error::{ApiError, ApiResult};
use crate::state::SharedState;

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

async fn require_role(parts: &Parts, state: &SharedState, role: Role) -> ApiResult<user::Model> {
    let authorization: Authorization<Bearer> =
        parts.headers.typed_get().ok_or(ApiError::Unauthorized)?;
    let user = authenticate_token(state, authorization.token()).await?;
    if user.role != role {
        return Err(ApiError::Forbidden);
    }
    Ok(user)
}

use axum::extract::State;
use axum::http::StatusCode;
use garde::Validate;
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter};
use serde::Deserialize;
use utoipa::ToSchema;

use super::Manager;
use super::login::verify_credentials;
use crate::client_address::ClientAddress;
use crate::entities::{photo, user, verification_code};
use crate::error::{ApiError, ApiResult};
use crate::events::Event;
use crate::extract::ValidJson;
use crate::notifications::Notifications;
use crate::photos::delete_unattached_photos;
use crate::restaurants::mutations::delete_restaurant_rows;
use crate::restaurants::queries::select_owned_restaurants;
use crate::state::SharedState;
use crate::validation::Violation;

#[derive(Deserialize, Validate, ToSchema)]
pub struct AccountDeletionRequest {
    #[garde(skip)]
    password: String,
}

/// Deletes the manager's account with its restaurants, photos and sessions.
#[utoipa::path(
    delete,
    path = "/account",
    tag = "manager",
    security(("session" = [])),
    request_body = AccountDeletionRequest,
    responses((status = NO_CONTENT)),
)]
pub async fn delete_account(
    State(state): State<SharedState>,
    Manager(manager): Manager,
    client_address: ClientAddress,
    ValidJson(request): ValidJson<AccountDeletionRequest>,
) -> ApiResult<StatusCode> {
    verify_credentials(&state, client_address, &manager.email, request.password)
        .await?
        .ok_or_else(|| ApiError::for_field("password", Violation::Incorrect))?;

    let transaction = state.database.begin_write().await?;
    let restaurants = select_owned_restaurants(manager.id)
        .all(&transaction)
        .await?;
    let mut photo_ids = Vec::new();
    for restaurant in &restaurants {
        photo_ids.extend(delete_restaurant_rows(&transaction, restaurant).await?);
    }
    let is_owned_photo = photo::Column::OwnerId.eq(manager.id);
    photo_ids.extend(delete_unattached_photos(&transaction, is_owned_photo).await?);
    verification_code::Entity::delete_many()
        .filter(verification_code::Column::Email.eq(manager.email))
        .exec(&transaction)
        .await?;
    user::Entity::delete_by_id(manager.id)
        .exec(&transaction)
        .await?;

    let mut notifications = Notifications::for_deletion(&restaurants);
    notifications.events.push(Event::SessionRevoked {
        user_id: manager.id,
    });
    notifications.commit_and_send(&state, transaction).await?;
    state.photo_store.delete_files(&photo_ids).await;
    Ok(StatusCode::NO_CONTENT)
}

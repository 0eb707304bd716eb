//! Decides who learns of a change to a restaurant, by event and by mail.

use anyhow::Context;
use sea_orm::{DatabaseTransaction, DbErr, EntityTrait};

use crate::entities::restaurant::{self, RestaurantStatus};
use crate::entities::user;
use crate::error::ApiResult;
use crate::events::Event;
use crate::mail::{Mail, MailTemplate};
use crate::restaurants::mutations::ChangeKind;
use crate::state::AppState;

/// What to send once a transaction has committed.
#[derive(Default)]
pub struct Notifications {
    pub events: Vec<Event>,
    mail: Option<Mail>,
}

impl Notifications {
    pub async fn for_change(
        transaction: &DatabaseTransaction,
        previous: &restaurant::Model,
        current: &restaurant::Model,
        kind: ChangeKind,
    ) -> Result<Self, DbErr> {
        let is_new_status = previous.status != current.status;
        let is_moderation = kind == ChangeKind::ReviewStatus;
        // Reporting or keeping a review changes nothing that diners see.
        let is_private = is_moderation && previous.rating_count == current.rating_count;

        let mut notifications = Self::default();
        if (previous.is_approved() || current.is_approved()) && !is_private {
            notifications.notify_diners(current);
        }
        if is_new_status || is_moderation || kind == ChangeKind::NewReview {
            notifications.notify_manager(current);
        }
        if is_new_status || is_moderation {
            notifications.events.push(Event::CuratorQueueChanged);
        }
        if is_new_status && let Some(template) = get_status_template(current) {
            let owner = user::Entity::find_by_id(current.owner_id)
                .one(transaction)
                .await?;
            notifications.mail =
                owner.map(|owner| template.build_mail(&owner.email, owner.language));
        }
        Ok(notifications)
    }

    pub fn for_deletion(restaurants: &[restaurant::Model]) -> Self {
        let mut notifications = Self::default();
        for restaurant in restaurants {
            if restaurant.is_approved() {
                notifications.notify_diners(restaurant);
            }
            notifications.notify_manager(restaurant);
        }
        if restaurants
            .iter()
            .any(|restaurant| restaurant.status != RestaurantStatus::Draft)
        {
            notifications.events.push(Event::CuratorQueueChanged);
        }
        notifications
    }

    pub async fn commit_and_send(
        self,
        state: &AppState,
        transaction: DatabaseTransaction,
    ) -> ApiResult<()> {
        let (event_hub, mail_queue) = (state.events.clone(), state.mail_queue.clone());
        // The task outlives a cancelled request, which could otherwise commit and notify nobody.
        let task = tokio::spawn(async move {
            transaction.commit().await?;
            for event in self.events {
                event_hub.publish_event(event);
            }
            if let Some(mail) = self.mail {
                mail_queue.enqueue_mail(mail);
            }
            Ok(())
        });
        task.await.context("the commit task failed")?
    }

    fn notify_diners(&mut self, restaurant: &restaurant::Model) {
        self.events.push(Event::RestaurantChanged {
            restaurant_id: restaurant.id,
        });
    }

    fn notify_manager(&mut self, restaurant: &restaurant::Model) {
        self.events.push(Event::ManagedRestaurantChanged {
            restaurant_id: restaurant.id,
            owner_id: restaurant.owner_id,
        });
    }
}

/// Returns the mail for a status that only a curator can set.
fn get_status_template(restaurant: &restaurant::Model) -> Option<MailTemplate<'_>> {
    let name = &restaurant.name;
    match restaurant.status {
        RestaurantStatus::Draft | RestaurantStatus::Pending => None,
        RestaurantStatus::Approved => Some(MailTemplate::RestaurantApproved { name }),
        RestaurantStatus::Rejected => Some(MailTemplate::RestaurantRejected {
            name,
            reason: restaurant.reject_reason.as_ref()?,
        }),
        RestaurantStatus::Hidden => Some(MailTemplate::RestaurantHidden {
            name,
            reason: restaurant.hide_reason.as_ref()?,
        }),
    }
}

//! Inserts rows directly, where creating them one request at a time would be slow.

use piyola_server::clock::Clock;
use piyola_server::entities::review::{Answers, ReviewStatus};
use piyola_server::entities::{menu_item, review};
use sea_orm::{ActiveModelTrait, EntityTrait, Set};
use serde_json::json;
use uuid::Uuid;

use super::json::read_json;
use super::restaurants::TestRestaurant;

impl TestRestaurant<'_> {
    /// Returns the id of a new section with `item_count` items.
    pub async fn create_large_section(&self, item_count: i32) -> String {
        let section_id = self.create_section("Empty").await;
        let rows = (0..item_count).map(|position| menu_item::ActiveModel {
            id: Set(Uuid::new_v4()),
            section_id: Set(section_id.parse().unwrap()),
            position: Set(position),
            name: Set(format!("Dish {position}")),
            description: Set(Some("Lamb, rice, yellow carrots and cumin".to_owned())),
            price_uzs: Set(45_000),
            available: Set(true),
            ..Default::default()
        });
        self.insert_rows(rows).await;
        // An edit through the API recomputes the restaurant's totals.
        let request = self
            .manager
            .client
            .put(&format!("/manager/sections/{section_id}"));
        read_json(request.json(&json!({ "title": "Large" }))).await;
        section_id
    }

    /// Inserts five-star reviews without updating the restaurant's stored rating.
    pub async fn insert_reviews(&self, review_count: i32) {
        let rows = (0..review_count).map(|_| review::ActiveModel {
            id: Set(Uuid::new_v4()),
            restaurant_id: Set(self.id.parse().unwrap()),
            device_uid: Set(Uuid::new_v4()),
            stars: Set(5),
            status: Set(ReviewStatus::Visible),
            created_at: Set(self.app.clock.now()),
            answers: Set(Answers::default()),
            ..Default::default()
        });
        self.insert_rows(rows).await;
    }

    async fn insert_rows<Row: ActiveModelTrait>(&self, rows: impl Iterator<Item = Row>) {
        let writer = &self.app.state.database.writer;
        Row::Entity::insert_many(rows).exec(writer).await.unwrap();
    }
}

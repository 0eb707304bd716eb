//! Builds restaurants and their content through the API.
//! Each `overrides` object replaces fields of a valid request body.

use axum_test::{TestRequest, TestResponse};
use piyola_server::entities::user::Role;
use serde_json::{Value, json};
use uuid::Uuid;

use super::json::{get_id, merge_json, read_json};
use super::test_app::{TestApp, TestUser};

/// A profile that is complete enough to submit.
pub fn build_profile(overrides: Value) -> Value {
    let profile = json!({
        "name": "Chinor",
        "categoryId": "uzbek",
        "cityId": "tashkent",
        "district": "Mirobod",
        "address": "12 Nukus Street",
        "lat": 41.3,
        "lng": 69.28,
    });
    merge_json(profile, overrides)
}

pub fn build_item(overrides: Value) -> Value {
    merge_json(
        json!({ "name": "Plov", "priceUzs": 45_000, "available": true }),
        overrides,
    )
}

/// An optional question that is always shown.
pub fn build_question(id: &str, question_type: &str, overrides: Value) -> Value {
    let question = json!({ "id": id, "type": question_type, "prompt": { "en": "How was it?" } });
    merge_json(question, overrides)
}

/// A restaurant with a manager of its own, and a curator to decide on it.
pub struct TestRestaurant<'app> {
    pub id: String,
    pub manager: TestUser,
    pub curator: TestUser,
    pub app: &'app TestApp,
}

impl TestApp {
    pub async fn create_draft(&self, overrides: Value) -> TestRestaurant<'_> {
        let manager = self.create_user(Role::Manager).await;
        let request = manager.client.post("/manager/restaurants");
        TestRestaurant {
            id: get_id(&read_json(request.json(&build_profile(overrides))).await),
            manager,
            curator: self.create_user(Role::Curator).await,
            app: self,
        }
    }

    pub async fn create_pending_restaurant(&self, overrides: Value) -> TestRestaurant<'_> {
        let restaurant = self.create_draft(overrides).await;
        read_json(restaurant.post_as_manager("/submit")).await;
        restaurant
    }

    pub async fn create_approved_restaurant(&self, overrides: Value) -> TestRestaurant<'_> {
        let restaurant = self.create_pending_restaurant(overrides).await;
        restaurant.apply_decision("approve").await;
        restaurant
    }

    pub async fn create_restaurant_with_status(&self, status: &str) -> TestRestaurant<'_> {
        let actions: &[&str] = match status {
            "draft" => return self.create_draft(json!({})).await,
            "pending" => &[],
            "rejected" => &["reject"],
            "approved" => &["approve"],
            "hidden" => &["approve", "hide"],
            _ => panic!("unknown status {status}"),
        };
        let restaurant = self.create_pending_restaurant(json!({})).await;
        for action in actions {
            restaurant.apply_decision(action).await;
        }
        restaurant
    }
}

/// Requests. `suffix` follows the restaurant's own path for that role.
impl TestRestaurant<'_> {
    pub fn get_as_diner(&self, suffix: &str) -> TestRequest {
        self.app
            .diner
            .get(&format!("/restaurants/{}{suffix}", self.id))
    }

    pub fn get_as_manager(&self, suffix: &str) -> TestRequest {
        self.manager.client.get(&self.build_manager_path(suffix))
    }

    pub fn post_as_manager(&self, suffix: &str) -> TestRequest {
        self.manager.client.post(&self.build_manager_path(suffix))
    }

    pub fn put_as_manager(&self, suffix: &str) -> TestRequest {
        self.manager.client.put(&self.build_manager_path(suffix))
    }

    pub fn post_as_curator(&self, suffix: &str) -> TestRequest {
        self.curator
            .client
            .post(&format!("/curator/restaurants/{}{suffix}", self.id))
    }

    pub fn build_manager_path(&self, suffix: &str) -> String {
        format!("/manager/restaurants/{}{suffix}", self.id)
    }

    pub fn put_profile(&self, overrides: Value) -> TestRequest {
        self.put_as_manager("").json(&build_profile(overrides))
    }

    pub fn post_item(&self, section_id: &str, overrides: Value) -> TestRequest {
        let path = format!("/manager/sections/{section_id}/items");
        self.manager.client.post(&path).json(&build_item(overrides))
    }

    pub fn post_tables(&self, labels: Value) -> TestRequest {
        self.post_as_manager("/tables")
            .json(&json!({ "labels": labels }))
    }

    pub fn post_questionnaire(&self, questions: &[Value]) -> TestRequest {
        self.post_as_manager("/questionnaires")
            .json(&json!({ "questions": questions }))
    }

    /// Posts a five-star review from a new device.
    pub fn post_review(&self, overrides: Value) -> TestRequest {
        let review = json!({
            "id": Uuid::new_v4(),
            "restaurantId": self.id,
            "deviceUid": Uuid::new_v4(),
            "stars": 5,
        });
        self.app
            .diner
            .post("/reviews")
            .json(&merge_json(review, overrides))
    }

    /// `action` is `hide`, `keep` or `restore`.
    pub fn post_review_decision(&self, review_id: &str, action: &str) -> TestRequest {
        self.curator
            .client
            .post(&format!("/curator/reviews/{review_id}/{action}"))
    }

    /// Posts `approve`, `reject`, `hide` or `restore` for the current revision.
    pub async fn post_decision(&self, action: &str) -> TestResponse {
        let restaurant = read_json(self.get_as_manager("")).await;
        let body = json!({ "revision": restaurant["revision"], "reason": "Wrong address" });
        self.post_as_curator(&format!("/{action}"))
            .json(&body)
            .await
    }
}

/// Steps that must succeed. Those that create one resource return its id.
impl TestRestaurant<'_> {
    pub async fn update_profile(&self, overrides: Value) -> Value {
        read_json(self.put_profile(overrides)).await
    }

    pub async fn apply_decision(&self, action: &str) -> Value {
        read_json(self.post_decision(action)).await
    }

    pub async fn delete_restaurant(&self) {
        let response = self
            .manager
            .client
            .delete(&self.build_manager_path(""))
            .await;
        response.assert_status_no_content();
    }

    pub async fn create_section(&self, title: &str) -> String {
        let request = self.post_as_manager("/sections");
        get_id(&read_json(request.json(&json!({ "title": title }))).await)
    }

    pub async fn create_item(&self, section_id: &str, overrides: Value) -> String {
        get_id(&read_json(self.post_item(section_id, overrides)).await)
    }

    /// Returns the whole table code, for its `id` and `token`.
    pub async fn create_table(&self, label: &str) -> Value {
        read_json(self.post_tables(json!([label]))).await["items"][0].take()
    }

    pub async fn create_questionnaire(&self, questions: &[Value]) -> String {
        get_id(&read_json(self.post_questionnaire(questions)).await)
    }

    pub async fn activate_questionnaire(&self, id: &str) {
        read_json(
            self.manager
                .client
                .post(&format!("/manager/questionnaires/{id}/activate")),
        )
        .await;
    }

    pub async fn create_active_questionnaire(&self, questions: &[Value]) -> String {
        let id = self.create_questionnaire(questions).await;
        self.activate_questionnaire(&id).await;
        id
    }

    pub async fn create_review(&self, overrides: Value) -> String {
        get_id(&read_json(self.post_review(overrides)).await)
    }

    pub async fn report_review(&self, review_id: &str) {
        let response = self
            .app
            .diner
            .post(&format!("/reviews/{review_id}/report"))
            .await;
        response.assert_status_no_content();
    }

    pub async fn hide_review(&self, review_id: &str) {
        read_json(self.post_review_decision(review_id, "hide")).await;
    }
}

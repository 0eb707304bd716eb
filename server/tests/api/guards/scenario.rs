//! A restaurant with one of every resource, and a valid request for each operation on it.

use axum::http::Method;
use axum_test::{TestResponse, TestServer};
use image::{DynamicImage, ImageFormat};
use serde_json::{Value, json};
use uuid::Uuid;

use super::api_document::Operation;
use crate::support::{
    NEW_PASSWORD, PASSWORD, TestApp, TestRestaurant, build_item, build_profile, build_question,
    encode_image, get_id, read_json,
};

pub const TABLE_LABEL: &str = "Terrace 5";
pub const TEXT_ANSWER: &str = "The waiter was slow";
pub const COMMENT: &str = "Worth the trip";
pub const DEVICE_UID: &str = "7c9e6679-7425-40de-944b-e07fc1f90ae7";

#[derive(Clone, Debug)]
pub enum RequestBody {
    Empty,
    Json(Value),
    File(Vec<u8>),
}

#[derive(Clone, Debug)]
pub struct ApiRequest {
    pub method: Method,
    pub path: String,
    pub query: Vec<(&'static str, String)>,
    pub headers: Vec<(&'static str, &'static str)>,
    pub body: RequestBody,
}

impl ApiRequest {
    pub async fn send_with(&self, client: &TestServer) -> TestResponse {
        let mut request = client
            .method(self.method.clone(), &self.path)
            .add_query_params(&self.query);
        for (name, value) in &self.headers {
            request = request.add_header(*name, *value);
        }
        match &self.body {
            RequestBody::Empty => request.await,
            RequestBody::Json(body) => request.json(body).await,
            RequestBody::File(file) => request.bytes(file.clone().into()).await,
        }
    }
}

pub struct Scenario<'app> {
    pub restaurant: TestRestaurant<'app>,
    pub photo_id: String,
    pub section_id: String,
    pub item_id: String,
    pub questionnaire_id: String,
    pub table: Value,
    /// The review exists once the restaurant is approved.
    review_id: String,
    app: &'app TestApp,
}

fn build_full_profile(photo_id: &str) -> Value {
    build_profile(json!({
        "description": "Under the plane trees",
        "phone": "90 123 45 67",
        "hours": { "mon": [{ "open": "18:00", "close": "02:00" }] },
        "photos": [photo_id],
        "serviceChargePercent": 10,
    }))
}

fn build_full_item(photo_id: &str) -> Value {
    build_item(
        json!({ "description": "With quince", "weight": 350.5, "unit": "g", "photo": photo_id }),
    )
}

fn build_questions() -> [Value; 4] {
    let choices = json!({ "options": ["tea", "ayran"], "optionLabels": [{ "uz": "Choy" }, { "uz": "Ayron" }] });
    [
        build_question("food", "stars", json!({ "required": true })),
        build_question(
            "again",
            "yesno",
            json!({ "displayCondition": "highRating" }),
        ),
        build_question("drink", "choice", choices),
        build_question("service", "text", json!({})),
    ]
}

impl<'app> Scenario<'app> {
    pub async fn create_draft(app: &'app TestApp) -> Self {
        let restaurant = app.create_draft(json!({})).await;
        let photo_id = restaurant.manager.create_photo().await;
        restaurant
            .update_profile(build_full_profile(&photo_id))
            .await;
        let section_id = restaurant.create_section("Mains").await;
        Self {
            item_id: restaurant
                .create_item(&section_id, build_full_item(&photo_id))
                .await,
            questionnaire_id: restaurant
                .create_active_questionnaire(&build_questions())
                .await,
            table: restaurant.create_table(TABLE_LABEL).await,
            review_id: Uuid::new_v4().to_string(),
            restaurant,
            photo_id,
            section_id,
            app,
        }
    }

    pub async fn create_approved(app: &'app TestApp) -> Self {
        let scenario = Self::create_draft(app).await;
        read_json(scenario.restaurant.post_as_manager("/submit")).await;
        scenario.restaurant.apply_decision("approve").await;
        let review = scenario.build_review(&scenario.review_id, DEVICE_UID);
        scenario.restaurant.create_review(review).await;
        scenario
    }

    /// Returns the client that may call `operation` on this restaurant.
    pub fn get_client(&self, operation: &Operation) -> &TestServer {
        if operation.is_for_curators() {
            &self.restaurant.curator.client
        } else if operation.requires_session() {
            &self.restaurant.manager.client
        } else {
            &self.app.diner
        }
    }

    /// Moves an approved restaurant to the state in which `operation` succeeds.
    pub async fn prepare_state(&self, operation: &Operation) {
        let restaurant = &self.restaurant;
        let new_name = json!({ "name": "Yangi Chinor" });
        match operation.id {
            "approve_restaurant" | "reject_restaurant" => {
                restaurant.update_profile(new_name).await;
            }
            "submit_restaurant" => {
                restaurant.update_profile(new_name).await;
                restaurant.apply_decision("reject").await;
            }
            "restore_restaurant" => {
                restaurant.apply_decision("hide").await;
            }
            "keep_review" => restaurant.report_review(&self.review_id).await,
            "restore_review" => restaurant.hide_review(&self.review_id).await,
            _ => {}
        }
    }

    pub async fn build_request(&self, operation: &Operation) -> ApiRequest {
        let body = match (
            operation.id,
            operation.get_json_body_schema()["$ref"].as_str(),
        ) {
            ("create_photo", _) => RequestBody::File(encode_image(
                DynamicImage::new_rgb8(8, 8),
                ImageFormat::Jpeg,
            )),
            ("import_menu", _) => {
                RequestBody::File("Section,Name,Price\nSoups,Shurpa,30000\n".into())
            }
            (_, Some(reference)) => {
                let schema_name = reference.rsplit('/').next().unwrap();
                RequestBody::Json(self.build_json_body(operation, schema_name).await)
            }
            (_, None) => RequestBody::Empty,
        };
        ApiRequest {
            method: operation.method.clone(),
            path: self.build_path(operation.path),
            query: Vec::new(),
            headers: Vec::new(),
            body,
        }
    }

    fn build_path(&self, template: &str) -> String {
        let Some((prefix, _)) = template.split_once("/{id}") else {
            return template.to_owned();
        };
        let id = match prefix.rsplit('/').next().unwrap() {
            "cities" => "tashkent",
            "items" => &self.item_id,
            "photos" => &self.photo_id,
            "questionnaires" => &self.questionnaire_id,
            "r" | "restaurants" => &self.restaurant.id,
            "reviews" => &self.review_id,
            "sections" => &self.section_id,
            "tables" => &get_id(&self.table),
            collection => panic!("add a resource of /{collection} to Scenario"),
        };
        template
            .replace("{id}", id)
            .replace("{fileName}", "small.jpg")
    }

    async fn build_json_body(&self, operation: &Operation, schema_name: &str) -> Value {
        let email = match operation.id {
            "confirm_registration" => "new@piyola.test",
            _ => &self.restaurant.manager.email,
        };
        match schema_name {
            "AccountDeletionRequest" => json!({ "password": PASSWORD }),
            "CodeConfirmation" => {
                let route = operation.path.trim_end_matches("/confirm");
                let code = self.app.request_code(route, email).await;
                json!({ "email": email, "code": code, "password": NEW_PASSWORD })
            }
            "CodeRequest" => json!({ "email": email, "language": "uz" }),
            "CreateTablesRequest" => json!({ "labels": ["T1", "T2"] }),
            "ItemRequest" => build_full_item(&self.photo_id),
            "LoginRequest" => json!({ "email": email, "password": PASSWORD }),
            "MenuOrderRequest" => {
                json!({ "sections": [{ "id": self.section_id, "itemIds": [self.item_id] }] })
            }
            "QuestionnaireRequest" => json!({ "questions": build_questions() }),
            "ReasonRequest" => json!({ "reason": "Wrong address" }),
            "RestaurantRequest" => build_full_profile(&self.photo_id),
            "ReviewRequest" => {
                self.build_review(&Uuid::new_v4().to_string(), &Uuid::new_v4().to_string())
            }
            "RevisionRequest" => {
                let restaurant = read_json(self.restaurant.get_as_manager("")).await;
                json!({ "revision": restaurant["revision"] })
            }
            "SectionRequest" => json!({ "title": "Soups" }),
            "UpdateTableRequest" => json!({ "label": "T9" }),
            _ => panic!("add a valid {schema_name} to Scenario"),
        }
    }

    fn build_review(&self, id: &str, device_uid: &str) -> Value {
        json!({
            "id": id,
            "restaurantId": self.restaurant.id,
            "deviceUid": device_uid,
            "stars": 5,
            "tableToken": self.table["token"],
            "questionnaireId": self.questionnaire_id,
            "answers": { "food": 4, "again": false, "drink": "tea", "service": TEXT_ANSWER },
            "comment": COMMENT,
        })
    }
}

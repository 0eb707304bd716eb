use serde_json::{Value, json};
use ureq::Agent;
use ureq::http::Request;
use uuid::Uuid;

use super::{CURATOR_EMAIL, MANAGER_EMAIL, WAIT_TIMEOUT};
use crate::support::{PASSWORD, build_profile};

/// A blocking HTTP client for one server process.
#[derive(Clone)]
pub struct Client {
    pub token: Option<String>,
    address: String,
    agent: Agent,
}

pub struct Response {
    pub status: u16,
    pub body: Vec<u8>,
}

impl Response {
    /// Asserts a 2xx status and returns the body.
    #[track_caller]
    pub fn expect_json(&self) -> Value {
        let text = String::from_utf8_lossy(&self.body);
        assert!((200..300).contains(&self.status), "{}: {text}", self.status);
        serde_json::from_str(&text).unwrap()
    }

    #[track_caller]
    pub fn expect_text_field(&self, name: &str) -> String {
        self.expect_json()[name].as_str().unwrap().to_owned()
    }
}

/// An approved restaurant and the clients that published it.
pub struct PublishedRestaurant {
    pub id: String,
    pub manager: Client,
    pub curator: Client,
}

/// A review from a new device.
pub fn build_review(restaurant_id: &str, stars: usize) -> Value {
    json!({
        "id": Uuid::new_v4(),
        "restaurantId": restaurant_id,
        "deviceUid": Uuid::new_v4(),
        "stars": stars,
    })
}

impl Client {
    pub fn new(address: &str) -> Self {
        let config = Agent::config_builder()
            .http_status_as_error(false)
            .proxy(None)
            .timeout_global(Some(WAIT_TIMEOUT));
        Self {
            token: None,
            address: address.to_owned(),
            agent: config.build().into(),
        }
    }

    pub fn send_request(
        &self,
        method: &str,
        path: &str,
        body: &[u8],
    ) -> Result<Response, ureq::Error> {
        let mut request = Request::builder()
            .method(method)
            .uri(format!("http://{}{path}", self.address))
            .header("content-type", "application/json");
        if let Some(token) = &self.token {
            request = request.header("authorization", format!("Bearer {token}"));
        }
        let mut response = self.agent.run(request.body(body)?)?;
        Ok(Response {
            status: response.status().as_u16(),
            body: response.body_mut().read_to_vec()?,
        })
    }

    pub fn get(&self, path: &str) -> Response {
        self.send_request("GET", path, &[]).unwrap()
    }

    pub fn post(&self, path: &str, body: &Value) -> Response {
        self.send_request("POST", path, body.to_string().as_bytes())
            .unwrap()
    }

    pub fn sign_in(&self, email: &str) -> Self {
        let response = self.post(
            "/auth/login",
            &json!({ "email": email, "password": PASSWORD }),
        );
        Self {
            token: Some(response.expect_text_field("token")),
            ..self.clone()
        }
    }

    pub fn publish_restaurant(&self) -> PublishedRestaurant {
        let (manager, curator) = (self.sign_in(MANAGER_EMAIL), self.sign_in(CURATOR_EMAIL));
        let profile = build_profile(json!({}));
        let id = manager
            .post("/manager/restaurants", &profile)
            .expect_text_field("id");
        let submitted = manager.post(&format!("/manager/restaurants/{id}/submit"), &json!({}));
        let approval = json!({ "revision": submitted.expect_json()["revision"] });
        curator
            .post(&format!("/curator/restaurants/{id}/approve"), &approval)
            .expect_json();
        PublishedRestaurant {
            id,
            manager,
            curator,
        }
    }

    /// Returns the ids of the restaurant's listed reviews, from every page.
    pub fn list_review_ids(&self, restaurant_id: &str) -> Vec<String> {
        let first_path = format!("/restaurants/{restaurant_id}/reviews?limit=200");
        let mut next_path = Some(first_path.clone());
        let mut review_ids = Vec::new();
        while let Some(path) = next_path {
            let page = self.get(&path).expect_json();
            let reviews = page["items"].as_array().unwrap().iter();
            review_ids.extend(reviews.map(|review| review["id"].as_str().unwrap().to_owned()));
            next_path = page["nextCursor"]
                .as_str()
                .map(|cursor| format!("{first_path}&cursor={cursor}"));
        }
        review_ids
    }
}

use axum_test::TestResponse;
use piyola_server::mail::Mail;
use serde_json::json;

use super::TestApp;

pub const NEW_PASSWORD: &str = "battery staple";

pub fn find_code(mail_body: &str) -> Option<String> {
    let is_code = |line: &&str| line.len() == 6 && line.bytes().all(|byte| byte.is_ascii_digit());
    mail_body.lines().find(is_code).map(str::to_owned)
}

/// In these methods, `route` is `/auth/register` or `/auth/reset`.
impl TestApp {
    pub async fn post_login(&self, email: &str, password: &str) -> TestResponse {
        let body = json!({ "email": email, "password": password });
        self.diner.post("/auth/login").json(&body).await
    }

    pub async fn post_code_request(&self, route: &str, email: &str) -> TestResponse {
        let body = json!({ "email": email, "language": "en" });
        self.diner.post(route).json(&body).await
    }

    /// Discards earlier mail, requests a code and reads it from the new mail.
    pub async fn request_code(&self, route: &str, email: &str) -> String {
        self.take_mail().await;
        self.post_code_request(route, email)
            .await
            .assert_status_success();
        find_code(&self.take_only_mail().await.body).unwrap()
    }

    /// Confirms `code` with `NEW_PASSWORD`.
    pub async fn post_confirmation(&self, route: &str, email: &str, code: &str) -> TestResponse {
        let body = json!({ "email": email, "code": code, "password": NEW_PASSWORD });
        self.diner
            .post(&format!("{route}/confirm"))
            .json(&body)
            .await
    }

    pub async fn take_only_mail(&self) -> Mail {
        let [mail] = self.take_mail().await.try_into().unwrap();
        mail
    }
}

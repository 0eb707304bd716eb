use axum_test::TestResponse;
use serde_json::Value;

pub trait ProblemAssertions {
    fn assert_problem(&self, expected_status: u16, expected_code: &str);

    /// Asserts a 422 whose only field error is `expected_error`.
    fn assert_field_error(&self, expected_error: Value);
}

impl ProblemAssertions for TestResponse {
    #[track_caller]
    fn assert_problem(&self, expected_status: u16, expected_code: &str) {
        let (method, url) = (self.request_method(), self.request_url());
        assert_eq!(
            self.status_code(),
            expected_status,
            "{method} {url}: {}",
            self.text()
        );
        assert_eq!(self.content_type(), "application/problem+json");
        assert_eq!(self.json::<Value>()["code"], expected_code);
    }

    #[track_caller]
    fn assert_field_error(&self, expected_error: Value) {
        self.assert_problem(422, "validation_failed");
        assert_eq!(
            self.json::<Value>()["errors"],
            Value::from([expected_error])
        );
    }
}

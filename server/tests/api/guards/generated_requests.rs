use rand::RngExt;
use serde_json::Value;
use url::form_urlencoded::byte_serialize;
use uuid::Uuid;

use super::api_document::{Operation, ResponseValidator, list_operations};
use super::scenario::{ApiRequest, RequestBody, Scenario};
use super::value_generator::ValueGenerator;
use crate::support::{TestApp, get_id};

const SEED: u64 = 1;
const REQUESTS_PER_OPERATION: usize = 60;
const EDGE_HEADERS: [(&str, &str); 7] = [
    ("accept-encoding", "identity;q=0"),
    ("accept-language", "kaa;q=x,,*"),
    ("if-modified-since", "Fri, 01 Jan 2100 00:00:00 GMT"),
    ("if-none-match", "*"),
    ("if-unmodified-since", "Thu, 01 Jan 1970 00:00:00 GMT"),
    ("range", "bytes=0-9"),
    ("range", "bytes=99999999-"),
];

fn mutate_request(operation: &Operation, request: &mut ApiRequest, generator: &mut ValueGenerator) {
    if generator.random.random_bool(0.15) {
        let id = if generator.random.random() {
            generator.generate_id()
        } else {
            generator.generate_text() + "x"
        };
        let encoded_id: String = byte_serialize(id.as_bytes()).collect();
        request.path = operation
            .path
            .replace("{id}", &encoded_id)
            .replace("{fileName}", "large.jpg");
    }
    if generator.random.random_bool(0.4) {
        request.headers.push(*generator.choose_entry(&EDGE_HEADERS));
    }
    for parameter in operation.list_query_parameters() {
        let text = match generator.random.random_range(0..6) {
            0 => generator.generate_text(),
            1 | 2 => match generator.generate_value(&parameter["schema"]) {
                Value::String(text) => text,
                value => value.to_string(),
            },
            _ => continue,
        };
        request
            .query
            .push((parameter["name"].as_str().unwrap(), text));
    }
    match &mut request.body {
        RequestBody::Empty => {}
        RequestBody::Json(body) if generator.random.random_bool(0.25) => {
            *body = generator.generate_value(operation.get_json_body_schema());
        }
        RequestBody::Json(body) => {
            // Without new ids, every review after the first would end as a retry or a duplicate.
            for name in ["id", "deviceUid"] {
                if let Some(id) = body.get_mut(name) {
                    *id = Uuid::from_u128(generator.random.random())
                        .to_string()
                        .into();
                }
            }
            generator.mutate_value(body);
        }
        RequestBody::File(file) => {
            let index = generator.random.random_range(0..file.len());
            if generator.random.random() {
                file.truncate(index);
            } else {
                file[index] = generator.random.random();
            }
        }
    }
}

#[tokio::test]
async fn valid_request_succeeds_as_documented() {
    let app = TestApp::with_variables(&[
        ("ANDROID_CERT_FINGERPRINTS", &["AB"; 32].join(":")),
        ("IOS_APP_ID", "TEAM123456.uz.piyola.app"),
    ])
    .await;
    let mut validator = ResponseValidator::new();

    for operation in list_operations(|operation| operation.path != "/events") {
        let scenario = Scenario::create_approved(&app).await;
        scenario.prepare_state(&operation).await;
        let request = scenario.build_request(&operation).await;

        let response = request.send_with(scenario.get_client(&operation)).await;

        response.assert_status_success();
        assert_eq!(
            validator.validate_response(&operation, &response),
            Ok(()),
            "{request:?}"
        );
    }
}

#[tokio::test]
async fn generated_requests_get_documented_responses_and_no_5xx() {
    let app = TestApp::new().await;
    let mut validator = ResponseValidator::new();
    let mut failures = Vec::new();

    for (seed, operation) in (SEED..).zip(list_operations(|_| true)) {
        let scenario = Scenario::create_approved(&app).await;
        scenario.prepare_state(&operation).await;
        let valid_request = scenario.build_request(&operation).await;
        let known_ids = vec![
            scenario.restaurant.id.clone(),
            scenario.photo_id.clone(),
            scenario.section_id.clone(),
            scenario.item_id.clone(),
            scenario.questionnaire_id.clone(),
            get_id(&scenario.table),
        ];
        let mut generator = ValueGenerator::new(seed, known_ids);
        for _ in 0..REQUESTS_PER_OPERATION {
            let mut request = valid_request.clone();
            mutate_request(&operation, &mut request, &mut generator);
            let response = request.send_with(scenario.get_client(&operation)).await;
            if let Err(error) = validator.validate_response(&operation, &response) {
                failures.push(format!("{error}: {request:?}"));
                break;
            }
        }
    }

    assert!(failures.is_empty(), "{}", failures.join("\n"));
}

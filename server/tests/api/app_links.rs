use serde_json::json;

use crate::support::{ProblemAssertions, TestApp};

const ANDROID_ROUTE: &str = "/.well-known/assetlinks.json";
const APPLE_ROUTE: &str = "/.well-known/apple-app-site-association";

#[tokio::test]
async fn android_file_lists_the_fingerprints_in_upper_case() {
    let fingerprints = format!("{}, {}", ["ab"; 32].join(":"), ["01"; 32].join(":"));
    let app = TestApp::with_variables(&[("ANDROID_CERT_FINGERPRINTS", &fingerprints)]).await;

    let response = app.diner.get(ANDROID_ROUTE).await;

    response.assert_json(&json!([{
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": "uz.piyola.app",
            "sha256_cert_fingerprints": [(["AB"; 32].join(":")), (["01"; 32].join(":"))],
        },
    }]));
}

#[tokio::test]
async fn apple_file_claims_the_table_links() {
    let app = TestApp::with_variables(&[("IOS_APP_ID", "TEAM123456.uz.piyola.app")]).await;

    let response = app.diner.get(APPLE_ROUTE).await;

    assert_eq!(response.content_type(), "application/json");
    response.assert_json(&json!({ "applinks": { "details": [
        { "appIDs": ["TEAM123456.uz.piyola.app"], "components": [{ "/": "/r/*" }] },
    ] } }));
}

#[tokio::test]
async fn files_are_absent_without_their_settings() {
    let app = TestApp::new().await;

    for route in [ANDROID_ROUTE, APPLE_ROUTE] {
        app.diner.get(route).await.assert_problem(404, "not_found");
    }
}

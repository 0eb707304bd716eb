use super::api_document::{Operation, list_operations};
use super::scenario::Scenario;
use crate::support::TestApp;

#[test]
fn every_manager_and_curator_operation_declares_its_session() {
    for operation in
        list_operations(|operation| operation.is_for_managers() || operation.is_for_curators())
    {
        assert!(operation.requires_session(), "{}", operation.id);
    }
}

#[tokio::test]
async fn missing_or_unknown_token_is_401() {
    let app = TestApp::new().await;
    let scenario = Scenario::create_approved(&app).await;

    for operation in list_operations(Operation::requires_session) {
        let mut request = scenario.build_request(&operation).await;
        for headers in [vec![], vec![("authorization", "Bearer unknown")]] {
            request.headers = headers;
            let response = request.send_with(&app.diner).await;
            assert_eq!(response.status_code(), 401, "{}", operation.id);
        }
    }
}

#[tokio::test]
async fn wrong_role_is_403() {
    let app = TestApp::new().await;
    let scenario = Scenario::create_approved(&app).await;

    for (operations, user) in [
        (
            list_operations(Operation::is_for_managers),
            &scenario.restaurant.curator,
        ),
        (
            list_operations(Operation::is_for_curators),
            &scenario.restaurant.manager,
        ),
    ] {
        for operation in operations {
            let request = scenario.build_request(&operation).await;
            let response = request.send_with(&user.client).await;
            assert_eq!(response.status_code(), 403, "{}", operation.id);
        }
    }
}

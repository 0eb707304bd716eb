use serde_json::json;

use super::api_document::list_operations;
use super::scenario::Scenario;
use crate::support::{ProblemAssertions, TestApp, get_id};

#[tokio::test]
async fn foreign_id_in_the_path_is_404() {
    let app = TestApp::new().await;
    let own = Scenario::create_approved(&app).await;
    let operations =
        list_operations(|operation| operation.is_for_managers() && operation.path.contains("{id}"));

    for foreign in [
        Scenario::create_draft(&app).await,
        Scenario::create_approved(&app).await,
    ] {
        for operation in &operations {
            let request = foreign.build_request(operation).await;
            let response = request.send_with(own.get_client(operation)).await;
            response.assert_problem(404, "not_found");
        }
    }
}

#[tokio::test]
async fn foreign_ids_in_the_body_are_422() {
    let app = TestApp::new().await;
    let own = Scenario::create_approved(&app).await;
    let foreign = Scenario::create_approved(&app).await;
    let operation_ids = [
        "create_restaurant",
        "update_restaurant",
        "create_item",
        "update_item",
        "update_menu_order",
    ];

    for operation_id in operation_ids {
        let operation = &list_operations(|operation| operation.id == operation_id)[0];
        let mut request = own.build_request(operation).await;
        request.body = foreign.build_request(operation).await.body;
        let response = request.send_with(own.get_client(operation)).await;
        assert_eq!(response.status_code(), 422, "{operation_id}");
    }
}

#[tokio::test]
async fn foreign_item_cannot_be_moved_into_an_own_section() {
    let app = TestApp::new().await;
    let own = Scenario::create_draft(&app).await;
    let foreign = Scenario::create_draft(&app).await;

    for item_ids in [
        json!([foreign.item_id]),
        json!([own.item_id, foreign.item_id]),
    ] {
        let order = json!({ "sections": [{ "id": own.section_id, "itemIds": item_ids }] });
        let response = own
            .restaurant
            .put_as_manager("/menu/order")
            .json(&order)
            .await;
        response.assert_problem(422, "validation_failed");
    }
}

#[tokio::test]
async fn foreign_table_in_the_query_is_404() {
    let app = TestApp::new().await;
    let own = Scenario::create_approved(&app).await;
    let foreign = Scenario::create_approved(&app).await;

    for operation in list_operations(|operation| {
        operation
            .list_query_parameters()
            .any(|parameter| parameter["name"] == "tableId")
    }) {
        let mut request = own.build_request(&operation).await;
        request.query.push(("tableId", get_id(&foreign.table)));
        let response = request.send_with(own.get_client(&operation)).await;
        response.assert_problem(404, "not_found");
    }
}

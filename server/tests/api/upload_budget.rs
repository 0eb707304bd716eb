use std::net::IpAddr;
use std::time::Duration;

use piyola_server::entities::user::Role;
use piyola_server::limits::PHOTO_MAX_BYTES;
use tokio::time::timeout;

use crate::support::TestApp;

#[tokio::test]
async fn uploads_hold_the_budget_until_they_are_abandoned() {
    let app = TestApp::new().await;
    let manager = app.create_user(Role::Manager).await;
    let server = app.start_http_server();
    let client_address = IpAddr::from([127, 0, 0, 1]).into();
    let reserve_one_byte = || app.state.upload_budget.reserve_amount(client_address, 1);
    let mut uploads = Vec::new();

    for _ in 0..3 {
        let upload = manager.start_post(&server, "/manager/photos", PHOTO_MAX_BYTES);
        uploads.push(upload.await);
    }
    assert!(timeout(Duration::ZERO, reserve_one_byte()).await.is_err());

    drop(uploads);
    assert!(reserve_one_byte().await.is_ok());
}

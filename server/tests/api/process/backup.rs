use std::collections::HashSet;
use std::fs;
use std::sync::atomic::{AtomicBool, Ordering};
use std::thread;

use image::{ImageFormat, RgbImage};
use serde_json::json;
use uuid::Uuid;

use super::harness::{Client, Deployment, MANAGER_EMAIL, assert_failure, build_review};
use crate::support::encode_image;

fn upload_photo(manager: &Client) -> String {
    let file = encode_image(RgbImage::new(8, 8), ImageFormat::Png);
    let response = manager.send_request("POST", "/manager/photos", &file);
    response.unwrap().expect_text_field("id")
}

fn create_and_delete_restaurant(manager: &Client) {
    let profile = json!({ "name": "Pop-up", "photos": [upload_photo(manager)] });
    let id = manager
        .post("/manager/restaurants", &profile)
        .expect_text_field("id");
    let response = manager.send_request("DELETE", &format!("/manager/restaurants/{id}"), &[]);
    assert_eq!(response.unwrap().status, 204);
}

/// Takes a backup while one thread repeats each of `writers`.
fn create_backup_under_load(deployment: &Deployment, writers: &[&(dyn Fn() + Sync)]) -> Deployment {
    let backup = Deployment::new();
    let is_finished = &AtomicBool::new(false);
    thread::scope(|scope| {
        for write_data in writers {
            scope.spawn(move || {
                while !is_finished.load(Ordering::SeqCst) {
                    write_data();
                }
            });
        }
        let output = deployment.create_backup(&backup);
        is_finished.store(true, Ordering::SeqCst);
        assert!(output.status.success(), "{output:?}");
    });
    backup
}

#[test]
fn backup_under_write_load_restores_with_every_photo() {
    let deployment = Deployment::with_accounts();
    let server = deployment.start_server();
    let diner = server.create_client();
    let restaurant = diner.publish_restaurant();
    let earlier_ids: HashSet<String> = (0..20).map(|_| upload_photo(&restaurant.manager)).collect();

    let backup = create_backup_under_load(
        &deployment,
        &[
            &|| {
                assert_eq!(
                    diner
                        .post("/reviews", &build_review(&restaurant.id, 5))
                        .status,
                    201
                )
            },
            &|| drop(upload_photo(&restaurant.manager)),
            &|| create_and_delete_restaurant(&restaurant.manager),
            &|| create_and_delete_restaurant(&restaurant.manager),
        ],
    );

    let restored_ids: HashSet<String> = backup
        .run_sql("SELECT hex(id) FROM photos")
        .iter()
        .map(|hex| Uuid::parse_str(hex).unwrap().to_string())
        .collect();
    assert!(restored_ids.is_superset(&earlier_ids));
    let photo_directories = fs::read_dir(backup.data_directory.join("photos")).unwrap();
    assert_eq!(photo_directories.count(), restored_ids.len());
    assert_eq!(backup.run_sql("PRAGMA integrity_check"), ["ok"]);
    let restored_server = backup.start_server();
    let restored_diner = restored_server.create_client();
    for photo_id in restored_ids {
        for size in ["small", "medium", "large"] {
            let path = format!("/photos/{photo_id}/{size}.jpg");
            assert_eq!(restored_diner.get(&path).status, 200, "{path}");
        }
    }
}

#[test]
fn restored_server_answers_410_to_a_cursor_from_after_the_backup() {
    let (deployment, backup) = (Deployment::with_accounts(), Deployment::new());
    let server = deployment.start_server();
    let diner = server.create_client();
    let restaurant = diner.publish_restaurant();
    deployment.create_backup(&backup);
    diner.post("/reviews", &build_review(&restaurant.id, 5));
    let cursor = diner
        .get("/restaurants/changes")
        .expect_text_field("cursor");

    let restored_server = backup.start_server();
    let restored_diner = restored_server.create_client();
    // Brings the sequence up to the cursor's, so that only the epoch differs.
    restored_diner.post("/reviews", &build_review(&restaurant.id, 1));

    assert_eq!(
        restored_diner
            .get(&format!("/restaurants/changes?cursor={cursor}"))
            .status,
        410
    );
}

#[test]
fn restored_server_syncs_without_the_writes_from_after_the_backup() {
    let (deployment, backup) = (Deployment::with_accounts(), Deployment::new());
    let server = deployment.start_server();
    let diner = server.create_client();
    let restaurant = diner.publish_restaurant();
    deployment.create_backup(&backup);
    diner.post("/reviews", &build_review(&restaurant.id, 5));

    let restored_server = backup.start_server();
    let restored_diner = restored_server.create_client();
    restored_diner.post("/reviews", &build_review(&restaurant.id, 1));

    let full_sync = restored_diner.get("/restaurants/changes").expect_json();
    assert_eq!(full_sync["items"][0]["ratingAvg"], 1.0);
}

#[test]
fn photo_lost_in_the_source_is_named_and_the_rest_is_copied() {
    let (deployment, backup) = (Deployment::with_accounts(), Deployment::new());
    let server = deployment.start_server();
    let photo_id = upload_photo(&server.create_client().sign_in(MANAGER_EMAIL));
    fs::remove_dir_all(deployment.data_directory.join("photos").join(&photo_id)).unwrap();

    let output = deployment.create_backup(&backup);

    assert_failure(&output, &photo_id);
    assert_eq!(backup.run_sql("SELECT email FROM users").len(), 2);
}

#[test]
fn output_directory_with_files_is_refused() {
    let deployment = Deployment::new();
    deployment.start_server();

    assert_failure(&deployment.create_backup(&deployment), "it is not empty");
}

#[test]
fn data_directory_without_a_database_is_refused() {
    let output = Deployment::new().create_backup(&Deployment::new());

    assert_failure(&output, "holds no readable database");
}

use std::sync::Barrier;
use std::thread;

use serde_json::json;
use uuid::Uuid;

use super::harness::{Deployment, build_review};

/// Calls `job` with each index on its own thread, all starting together.
fn run_simultaneously<T: Send>(thread_count: usize, job: impl Fn(usize) -> T + Sync) -> Vec<T> {
    let barrier = Barrier::new(thread_count);
    let run_job = &|index| {
        barrier.wait();
        job(index)
    };
    thread::scope(|scope| {
        let threads: Vec<_> = (0..thread_count)
            .map(|index| scope.spawn(move || run_job(index)))
            .collect();
        threads
            .into_iter()
            .map(|thread| thread.join().unwrap())
            .collect()
    })
}

#[test]
fn fifty_simultaneous_reviews_from_one_device_store_one() {
    let deployment = Deployment::with_accounts();
    let server = deployment.start_server();
    let diner = server.create_client();
    let restaurant = diner.publish_restaurant();
    let device_uid = Uuid::new_v4();

    let mut statuses = run_simultaneously(50, |_| {
        let mut review = build_review(&restaurant.id, 5);
        review["deviceUid"] = json!(device_uid);
        diner.post("/reviews", &review).status
    });

    statuses.sort();
    assert_eq!(statuses, [&[201], &[409; 49][..]].concat());
    assert_eq!(diner.list_review_ids(&restaurant.id).len(), 1);
}

#[test]
fn five_hundred_reviews_mixed_with_hides_leave_the_exact_average() {
    let deployment = Deployment::with_accounts();
    let server = deployment.start_server();
    let diner = server.create_client();
    let restaurant = diner.publish_restaurant();
    let hidden_counts_by_stars = [90, 70, 30, 0, 10];

    run_simultaneously(100, |thread_index| {
        for (stars, hidden_count) in (1..).zip(hidden_counts_by_stars) {
            let review_id = diner
                .post("/reviews", &build_review(&restaurant.id, stars))
                .expect_text_field("id");
            if thread_index < hidden_count {
                let path = format!("/curator/reviews/{review_id}/hide");
                restaurant.curator.post(&path, &json!({})).expect_json();
            }
        }
    });

    let detail = diner
        .get(&format!("/restaurants/{}", restaurant.id))
        .expect_json();
    assert_eq!(detail["ratingDistribution"], json!([10, 30, 70, 100, 90]));
    assert_eq!(detail["ratingCount"], 300);
    assert_eq!(detail["ratingAvg"], 3.8);
    assert_eq!(diner.list_review_ids(&restaurant.id).len(), 300);
}

use std::sync::Arc;
use std::sync::atomic::{AtomicUsize, Ordering};
use std::time::Duration;

use anyhow::anyhow;
use piyola_server::language::Language;
use piyola_server::mail::{Mail, MailQueue, MailTemplate, MailTransport, SendError};
use serde_json::json;

use crate::support::{TestApp, find_code};

type GetResult = fn() -> Result<(), SendError>;

struct CountingTransport {
    attempt_count: AtomicUsize,
    get_result: GetResult,
}

#[async_trait::async_trait]
impl MailTransport for CountingTransport {
    async fn send_mail(&self, _mail: &Mail) -> Result<(), SendError> {
        self.attempt_count.fetch_add(1, Ordering::Relaxed);
        (self.get_result)()
    }
}

fn build_mail() -> Mail {
    MailTemplate::AccountExists.build_mail("aziza@piyola.test", Language::En)
}

/// Enqueues all of `mails` before the first is sent, and waits until the queue is empty.
async fn count_attempts(mails: Vec<Mail>, get_result: GetResult) -> usize {
    let transport = Arc::new(CountingTransport {
        attempt_count: AtomicUsize::new(0),
        get_result,
    });
    let queue = MailQueue::new(transport.clone());
    for mail in mails {
        queue.enqueue_mail(mail);
    }
    queue.wait_until_empty().await;
    transport.attempt_count.load(Ordering::Relaxed)
}

#[tokio::test]
async fn code_is_mailed_in_the_requested_language() {
    let app = TestApp::new().await;

    for (language, expected_subject) in [
        ("kaa", "Piyola: akkaunt jaratıw kodı"),
        ("uz", "Piyola: hisob yaratish kodi"),
        ("ru", "Piyola: код для регистрации"),
        ("en", "Piyola: your registration code"),
    ] {
        let body = json!({ "email": "aziza@piyola.test", "language": language });
        app.diner.post("/auth/register").json(&body).await;

        let mail = app.take_only_mail().await;
        assert_eq!(mail.recipient, "aziza@piyola.test");
        assert_eq!(mail.subject, expected_subject);
        assert!(find_code(&mail.body).is_some(), "{}", mail.body);
    }
}

#[tokio::test]
async fn queue_holds_at_most_1000_mails() {
    assert_eq!(
        count_attempts(vec![build_mail(); 1_001], || Ok(())).await,
        1_000
    );
}

#[tokio::test]
async fn permanent_failure_is_not_retried() {
    let refuse_mail = || Err(SendError::Permanent(anyhow!("no such mailbox")));

    assert_eq!(count_attempts(vec![build_mail()], refuse_mail).await, 1);
}

#[tokio::test]
async fn retries_end_at_the_delivery_timeout() {
    let expired_mail = Mail {
        delivery_timeout: Duration::ZERO,
        ..build_mail()
    };
    let defer_mail = || Err(SendError::Transient(anyhow!("connection refused")));

    let attempt_count = count_attempts(vec![expired_mail], defer_mail).await;

    assert!((1..=2).contains(&attempt_count), "{attempt_count}");
}

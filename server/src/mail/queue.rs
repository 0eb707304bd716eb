//! The bounded in-memory queue of undelivered mail.

use std::sync::Arc;
use std::time::Duration;

use tokio::sync::Semaphore;
use tokio::time::{sleep, timeout};

use super::{Mail, MailTransport, SendError};

const QUEUE_CAPACITY: u32 = 1_000;
const FIRST_RETRY_DELAY: Duration = Duration::from_millis(500);
const MAX_RETRY_DELAY: Duration = Duration::from_secs(60);

#[derive(Clone)]
pub struct MailQueue {
    transport: Arc<dyn MailTransport>,
    /// Each undelivered mail holds one permit.
    permits: Arc<Semaphore>,
}

impl MailQueue {
    pub fn new(transport: Arc<dyn MailTransport>) -> Self {
        Self {
            transport,
            permits: Arc::new(Semaphore::new(QUEUE_CAPACITY as usize)),
        }
    }

    /// Each mail gets its own task, so that one deferred recipient delays nobody else.
    pub fn enqueue_mail(&self, mail: Mail) {
        let Ok(permit) = Arc::clone(&self.permits).try_acquire_owned() else {
            tracing::error!("mail dropped: the queue holds {QUEUE_CAPACITY} messages");
            return;
        };
        let transport = Arc::clone(&self.transport);
        tokio::spawn(async move {
            let _permit = permit;
            match timeout(mail.delivery_timeout, deliver_mail(&*transport, &mail)).await {
                Ok(Ok(())) => {}
                Ok(Err(error)) => tracing::error!("mail dropped: {error}"),
                Err(_) => tracing::error!("mail dropped after {:?}", mail.delivery_timeout),
            }
        });
    }

    pub async fn wait_until_empty(&self) {
        let _permits = self.permits.acquire_many(QUEUE_CAPACITY).await;
    }
}

/// Retries with exponential back-off until success or a permanent error.
async fn deliver_mail(transport: &dyn MailTransport, mail: &Mail) -> anyhow::Result<()> {
    let mut retry_delay = FIRST_RETRY_DELAY;
    loop {
        match transport.send_mail(mail).await {
            Ok(()) => return Ok(()),
            Err(SendError::Permanent(error)) => return Err(error),
            Err(SendError::Transient(error)) => {
                tracing::warn!("cannot send mail, retrying in {retry_delay:?}: {error}");
            }
        }
        sleep(retry_delay).await;
        retry_delay = MAX_RETRY_DELAY.min(retry_delay * 2);
    }
}

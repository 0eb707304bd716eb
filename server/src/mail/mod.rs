//! Outgoing mail. Requests only enqueue it, so they answer whether or not SMTP works.

mod queue;
mod smtp;
mod templates;

use std::time::Duration;

pub use self::queue::MailQueue;
pub use self::smtp::SmtpMailTransport;
pub use self::templates::MailTemplate;

/// A plain-text message.
#[derive(Clone, Debug)]
pub struct Mail {
    pub recipient: String,
    pub subject: String,
    pub body: String,
    /// How long delivery is retried.
    pub delivery_timeout: Duration,
}

#[derive(Debug)]
pub enum SendError {
    /// A later attempt may succeed.
    Transient(anyhow::Error),
    Permanent(anyhow::Error),
}

#[async_trait::async_trait]
pub trait MailTransport: Send + Sync {
    async fn send_mail(&self, mail: &Mail) -> Result<(), SendError>;
}

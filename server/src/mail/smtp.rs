use std::time::Duration;

use anyhow::anyhow;
use lettre::message::{Mailbox, SinglePart};
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use tokio::sync::Mutex;
use tokio::time::timeout;
use uuid::Uuid;

use super::{Mail, MailTransport, SendError};
use crate::config::Config;

const SEND_TIMEOUT: Duration = Duration::from_secs(30);

pub struct SmtpMailTransport {
    /// The lock keeps a full queue from opening one connection per mail.
    client: Mutex<AsyncSmtpTransport<Tokio1Executor>>,
    sender: Mailbox,
}

impl SmtpMailTransport {
    /// Checks `SMTP_URL` without connecting to it.
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        let builder = AsyncSmtpTransport::<Tokio1Executor>::from_url(config.smtp_url.as_str())
            .map_err(|error| anyhow!("SMTP_URL is invalid: {error}"))?;
        Ok(Self {
            client: Mutex::new(builder.build()),
            sender: config.mail_from.clone(),
        })
    }

    fn build_message(&self, mail: &Mail) -> anyhow::Result<Message> {
        let message_id = format!("<{}@{}>", Uuid::new_v4(), self.sender.email.domain());
        Ok(Message::builder()
            .message_id(Some(message_id))
            .from(self.sender.clone())
            .to(Mailbox::new(None, mail.recipient.parse()?))
            .subject(&mail.subject)
            .singlepart(SinglePart::plain(mail.body.clone()))?)
    }
}

#[async_trait::async_trait]
impl MailTransport for SmtpMailTransport {
    async fn send_mail(&self, mail: &Mail) -> Result<(), SendError> {
        let message = self.build_message(mail).map_err(SendError::Permanent)?;
        let client = self.client.lock().await;
        match timeout(SEND_TIMEOUT, client.send(message)).await {
            Ok(Ok(_)) => Ok(()),
            Ok(Err(error)) if error.is_permanent() => Err(SendError::Permanent(error.into())),
            Ok(Err(error)) => Err(SendError::Transient(error.into())),
            Err(elapsed) => Err(SendError::Transient(elapsed.into())),
        }
    }
}

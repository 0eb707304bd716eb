use std::sync::Mutex;

use piyola_server::mail::{Mail, MailTransport, SendError};

/// Keeps what the server sends.
#[derive(Default)]
pub struct MemoryMailTransport(Mutex<Vec<Mail>>);

impl MemoryMailTransport {
    pub fn take_mail(&self) -> Vec<Mail> {
        std::mem::take(&mut self.0.lock().unwrap())
    }
}

#[async_trait::async_trait]
impl MailTransport for MemoryMailTransport {
    async fn send_mail(&self, mail: &Mail) -> Result<(), SendError> {
        self.0.lock().unwrap().push(mail.clone());
        Ok(())
    }
}

//! What every handler can reach.

use std::sync::Arc;

use crate::auth::password::PasswordHasher;
use crate::clock::Clock;
use crate::config::Config;
use crate::database::Database;

pub type SharedState = Arc<AppState>;

pub struct AppState {
    pub clock: Arc<dyn Clock>,
    pub config: Config,
    pub database: Database,
    pub password_hasher: PasswordHasher,
}

impl AppState {
    pub async fn new(config: Config, clock: Arc<dyn Clock>) -> anyhow::Result<Arc<Self>> {
        Ok(Arc::new(Self {
            clock,
            database: Database::open(&config.data_directory).await?,
            password_hasher: PasswordHasher::new(config.bcrypt_cost),
            config,
        }))
    }
}

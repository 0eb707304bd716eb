//! What every handler can reach.

use std::sync::Arc;

use crate::auth::password::PasswordHasher;
use crate::capacity::Capacity;
use crate::clock::Clock;
use crate::config::Config;
use crate::database::Database;
use crate::events::EventHub;
use crate::mail::{MailQueue, MailTransport};
use crate::middleware::UPLOAD_BUDGET;
use crate::photos::PhotoStore;
use crate::rate_limits::RateLimits;
use crate::response_cache::ResponseCache;
use crate::search::index_outdated_restaurants;
use crate::worker_pool::WorkerPool;

pub type SharedState = Arc<AppState>;

pub struct AppState {
    pub clock: Arc<dyn Clock>,
    pub config: Config,
    pub database: Database,
    pub events: EventHub,
    pub mail_queue: MailQueue,
    pub password_hasher: PasswordHasher,
    pub photo_store: PhotoStore,
    pub response_cache: ResponseCache,
    pub rate_limits: RateLimits,
    pub spreadsheet_workers: WorkerPool,
    pub upload_budget: Capacity,
}

impl AppState {
    pub async fn new(
        config: Config,
        clock: Arc<dyn Clock>,
        mail_transport: Arc<dyn MailTransport>,
    ) -> anyhow::Result<Arc<Self>> {
        let database = Database::open(&config.data_directory).await?;
        index_outdated_restaurants(&database).await?;
        Ok(Arc::new(Self {
            database,
            events: EventHub::new(&config),
            mail_queue: MailQueue::new(mail_transport),
            password_hasher: PasswordHasher::new(config.bcrypt_cost),
            rate_limits: RateLimits::new(&config, &clock),
            upload_budget: Capacity::new(UPLOAD_BUDGET),
            clock,
            photo_store: PhotoStore::open(&config.data_directory)?,
            response_cache: ResponseCache::default(),
            spreadsheet_workers: WorkerPool::new(1),
            config,
        }))
    }
}

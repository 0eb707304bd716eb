//! bcrypt, on one worker so that a burst of logins leaves a core for reads.

use anyhow::Context;
use bcrypt::BcryptError;

use crate::error::ApiResult;
use crate::worker_pool::WorkerPool;

pub struct PasswordHasher {
    cost: u32,
    workers: WorkerPool,
}

impl PasswordHasher {
    pub fn new(cost: u32) -> Self {
        Self {
            cost,
            workers: WorkerPool::new(1),
        }
    }

    pub async fn hash_password(&self, password: String) -> ApiResult<String> {
        let cost = self.cost;
        let job = move || bcrypt::non_truncating_hash(password, cost);
        let result = self.workers.run_job(job).await?;
        Ok(result.context("cannot hash the password")?)
    }

    /// Takes as long without a `hash` as with one, so that timing does not reveal accounts.
    pub async fn verify_password(&self, password: String, hash: Option<String>) -> ApiResult<bool> {
        let cost = self.cost;
        let job = move || match hash {
            Some(hash) => bcrypt::non_truncating_verify(password, &hash),
            None => bcrypt::non_truncating_hash(password, cost).map(|_| false),
        };
        match self.workers.run_job(job).await? {
            Err(BcryptError::Truncation(_)) => Ok(false),
            result => Ok(result.context("cannot verify the password")?),
        }
    }
}

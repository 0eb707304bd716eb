//! CPU-bound work, kept off the async runtime and limited in parallelism.

use std::sync::Arc;

use anyhow::Context;
use tokio::sync::Semaphore;

use crate::error::{ApiError, ApiResult};

/// Bounds how long a job can wait for a worker.
const QUEUE_CAPACITY: usize = 40;

pub struct WorkerPool {
    worker_permits: Arc<Semaphore>,
    queue_permits: Semaphore,
}

impl WorkerPool {
    pub fn new(worker_count: usize) -> Self {
        Self {
            worker_permits: Arc::new(Semaphore::new(worker_count)),
            queue_permits: Semaphore::new(QUEUE_CAPACITY),
        }
    }

    /// Waits for a free worker, then runs `job` on a blocking thread.
    /// Fails with `ServerBusy` when the queue is full.
    pub async fn run_job<T: Send + 'static>(
        &self,
        job: impl FnOnce() -> T + Send + 'static,
    ) -> ApiResult<T> {
        let queue_permit = self
            .queue_permits
            .try_acquire()
            .map_err(|_| ApiError::ServerBusy)?;
        let worker_permit = Arc::clone(&self.worker_permits)
            .acquire_owned()
            .await
            .context("the worker pool is closed")?;
        drop(queue_permit);

        let task = tokio::task::spawn_blocking(move || {
            // The thread holds the permit, because it keeps running when the request is cancelled.
            let _permit = worker_permit;
            job()
        });
        Ok(task.await.context("the worker's job failed")?)
    }
}

#[cfg(test)]
mod tests {
    use tokio::task::JoinSet;

    use super::*;

    #[tokio::test]
    async fn job_beyond_the_queue_capacity_is_refused() {
        let pool_without_workers = Arc::new(WorkerPool::new(0));
        let mut jobs = JoinSet::new();

        for _ in 0..=QUEUE_CAPACITY {
            let pool = Arc::clone(&pool_without_workers);
            jobs.spawn(async move { pool.run_job(|| ()).await });
        }

        let first_result = jobs.join_next().await.unwrap().unwrap();
        assert!(matches!(first_result, Err(ApiError::ServerBusy)));
    }

    #[tokio::test]
    async fn running_job_occupies_its_worker() {
        let pool = WorkerPool::new(2);
        let permits = Arc::clone(&pool.worker_permits);

        let free_worker_count = pool.run_job(move || permits.available_permits()).await;

        assert_eq!(free_worker_count.unwrap(), 1);
    }

    #[tokio::test]
    async fn panicking_job_frees_its_worker() {
        let pool = WorkerPool::new(1);

        pool.run_job::<()>(|| panic!("job failed"))
            .await
            .unwrap_err();

        assert_eq!(pool.run_job(|| 1).await.unwrap(), 1);
    }
}
